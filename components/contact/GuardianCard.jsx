import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { STRINGS } from '../../constants/strings.js';
import { useExternalLinks } from '../../hooks/useExternalLinks.js';
import { joinDetails } from '../../utils/displayText.js';
import ButtonRow from '../ui/ButtonRow.jsx';
import PillButton from '../ui/PillButton.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import TitleRow from '../ui/TitleRow.jsx';

export default function GuardianCard({ guardian }) {
  const { name, relation, phone } = guardian;
  const { openCall, openSms } = useExternalLinks();
  return (
    <SurfaceCard>
      <TitleRow
        icon="person"
        title={name}
        subtitle={joinDetails(relation, formatIncompletePhoneNumber(phone))}
      />
      <ButtonRow>
        <PillButton
          icon="call"
          label={STRINGS.contact.call}
          aria-label={STRINGS.contact.callLabel(name)}
          onPress={() => openCall(phone)}
        />
        <PillButton
          tone="secondary"
          icon="sms"
          label={STRINGS.contact.sms}
          aria-label={STRINGS.contact.smsLabel(name)}
          onPress={() => openSms(phone)}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}
