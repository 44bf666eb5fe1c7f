import { STRINGS } from '../../constants/strings.js';
import MessagePanel from '../ui/MessagePanel.jsx';
import SectionHeading from '../ui/SectionHeading.jsx';
import GuardianCard from './GuardianCard.jsx';

/** `guardians` is null when the server withholds them, and empty when the student has none. */
export default function GuardianList({ guardians }) {
  if (!guardians?.length) {
    const title = guardians ? STRINGS.contact.noGuardian : STRINGS.contact.withheld;
    return <MessagePanel icon="phone-disabled" title={title} detail={STRINGS.contact.askOffice} />;
  }
  return (
    <>
      <SectionHeading>{STRINGS.contact.guardians}</SectionHeading>
      {guardians.map((guardian) => (
        <GuardianCard key={guardian.id} guardian={guardian} />
      ))}
    </>
  );
}
