import { STRINGS } from '../../constants/strings.js';
import { useService } from '../../hooks/useAccountState.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { formatStopPosition } from '../../utils/displayText.js';
import BackButton from '../shell/BackButton.jsx';
import SyncBadge from '../sync/SyncBadge.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import PageHeader from '../ui/PageHeader.jsx';
import PillButton from '../ui/PillButton.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';
import ScanArea from './ScanArea.jsx';

/** Each part of the scanner selects only what it shows, so that a scan redraws little. */
export default function LiveScanner({ serviceId, hasCamera, onCameraError, onOpenList }) {
  const { goToNextStop } = useServiceActions(serviceId);
  const stopPosition = useService(serviceId, formatStopPosition);
  const stopName = useService(serviceId, (service) => service.currentStop?.name);
  const nextStop = useService(serviceId, (service) => service.nextStop);

  const footer = (
    <ButtonRow>
      <PillButton
        variant="large"
        tone="secondary"
        icon="checklist"
        label={STRINGS.scanner.list}
        onPress={onOpenList}
      />
      <PillButton
        variant="large"
        icon="arrow-forward"
        label={STRINGS.run.nextStop}
        disabled={!nextStop}
        onPress={goToNextStop}
      />
    </ButtonRow>
  );

  return (
    <ScrollPage footer={footer}>
      <PageHeader
        variant="strong"
        leading={<BackButton />}
        overline={stopPosition}
        title={stopName}
        trailing={<SyncBadge />}
      />
      <ScanArea serviceId={serviceId} hasCamera={hasCamera} onCameraError={onCameraError} />
    </ScrollPage>
  );
}
