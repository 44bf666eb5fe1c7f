import { STRINGS } from '../../constants/strings.js';
import { listStopEntries } from '../../domain/roster.js';
import { useScanner } from '../../hooks/useScanner.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { formatStopPosition } from '../../utils/displayText.js';
import BackButton from '../shell/BackButton.jsx';
import SyncBadge from '../sync/SyncBadge.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import PageHeader from '../ui/PageHeader.jsx';
import PillButton from '../ui/PillButton.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';
import CameraPanel from './CameraPanel.jsx';
import LastScanRow from './LastScanRow.jsx';
import ScanBanner from './ScanBanner.jsx';

export default function LiveScanner({ service, hasCamera, onCameraError, onOpenList }) {
  const { banners, lastRecord, handleCode, clearBanners } = useScanner(service.id);
  const { goToNextStop, undoConfirmation } = useServiceActions(service);
  const stopEntries = listStopEntries(service.roster, service.currentStop);
  const recordedCount = stopEntries.filter((entry) => entry.confirmation).length;

  function undoLastScan() {
    clearBanners();
    undoConfirmation(lastRecord.id);
  }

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
        disabled={!service.nextStop}
        onPress={goToNextStop}
      />
    </ButtonRow>
  );

  return (
    <ScrollPage footer={footer}>
      <PageHeader
        variant="strong"
        leading={<BackButton />}
        overline={formatStopPosition(service)}
        title={service.currentStop?.name ?? service.route.name}
        trailing={<SyncBadge />}
      />
      <CameraPanel
        hasCamera={hasCamera}
        progressLabel={STRINGS.scanner.recordedCount(recordedCount, stopEntries.length)}
        onCode={handleCode}
        onError={onCameraError}
      >
        {banners.map((banner) => (
          <ScanBanner key={`${banner.code}/${banner.shownAtMs}`} banner={banner} />
        ))}
      </CameraPanel>
      <LastScanRow service={service} record={lastRecord} onUndo={undoLastScan} />
    </ScrollPage>
  );
}
