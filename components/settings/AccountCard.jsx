import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import Hairline from '../ui/Hairline.jsx';
import LabeledValue from '../ui/LabeledValue.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import TitleRow from '../ui/TitleRow.jsx';

export default function AccountCard() {
  const { fullName, username, email, phone } = useSession().account.monitor;
  return (
    <SurfaceCard>
      <TitleRow icon="person" title={fullName} subtitle={STRINGS.settings.role} />
      <Hairline />
      <LabeledValue icon="badge" label={STRINGS.settings.username} value={username} />
      <LabeledValue icon="mail" label={STRINGS.settings.email} value={email} />
      <LabeledValue icon="call" label={STRINGS.settings.phone} value={phone} />
    </SurfaceCard>
  );
}
