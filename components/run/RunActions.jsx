import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import ButtonRow from '../ui/ButtonRow.jsx';
import PillButton from '../ui/PillButton.jsx';

/** The buttons under the thumb: Scan, and Next or, at the last stop, End service. */
export default function RunActions({ service, onEnd }) {
  const { goToNextStop } = useServiceActions(service.id);
  return (
    <ButtonRow>
      <PillButton
        variant="large"
        tone="amber"
        icon="qr-code-scanner"
        label={STRINGS.run.scan}
        onPress={() => router.navigate(PATHS.scanner(service.id))}
      />
      {service.nextStop ? (
        <PillButton
          variant="large"
          icon="arrow-forward"
          label={STRINGS.run.next}
          onPress={goToNextStop}
        />
      ) : (
        <PillButton variant="large" icon="flag" label={STRINGS.end.action} onPress={onEnd} />
      )}
    </ButtonRow>
  );
}
