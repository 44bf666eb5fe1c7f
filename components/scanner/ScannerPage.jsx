import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useService } from '../../hooks/useAccountState.js';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import { useExternalLinks } from '../../hooks/useExternalLinks.js';
import BackButton from '../shell/BackButton.jsx';
import MessagePanel from '../ui/MessagePanel.jsx';
import PageHeader from '../ui/PageHeader.jsx';
import PillButton from '../ui/PillButton.jsx';
import ScrollPage from '../ui/ScrollPage.jsx';
import LiveScanner from './LiveScanner.jsx';

/** The Scanner screen, or its explanation and manual fallback when there is no camera. */
export default function ScannerPage({ serviceId }) {
  const { status, reportFailure } = useCameraAccess();
  const routeName = useService(serviceId, (service) => service.route.name);
  const { openSettings } = useExternalLinks();
  const openList = () => router.dismissTo(PATHS.activeService(serviceId));

  if (status === 'requesting' || status === 'granted') {
    return (
      <LiveScanner
        serviceId={serviceId}
        hasCamera={status === 'granted'}
        onCameraError={reportFailure}
        onOpenList={openList}
      />
    );
  }
  return (
    <ScrollPage>
      <PageHeader leading={<BackButton />} overline={routeName} title={STRINGS.run.scan} />
      <MessagePanel icon="no-photography" {...STRINGS.cameraProblem[status]}>
        <PillButton
          variant="large"
          icon="checklist"
          label={STRINGS.scanner.useList}
          onPress={openList}
        />
        {status === 'denied' && (
          <PillButton
            tone="plain"
            icon="settings"
            label={STRINGS.scanner.openSettings}
            onPress={openSettings}
          />
        )}
      </MessagePanel>
    </ScrollPage>
  );
}
