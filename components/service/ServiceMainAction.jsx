import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import PillButton from '../ui/PillButton.jsx';
import StartServiceButton from './StartServiceButton.jsx';

export default function ServiceMainAction({ service }) {
  if (service.status === 'scheduled') return <StartServiceButton service={service} />;
  if (service.status === 'in_progress') {
    return (
      <PillButton
        variant="large"
        icon="arrow-forward"
        label={STRINGS.service.continue}
        onPress={() => router.replace(PATHS.activeService(service.id))}
      />
    );
  }
  return (
    <PillButton
      variant="large"
      tone="secondary"
      icon="history"
      label={STRINGS.service.viewRecord}
      onPress={() => router.navigate(PATHS.serviceRecord(service.id))}
    />
  );
}
