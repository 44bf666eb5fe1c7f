import { STRINGS } from '../../constants/strings.js';
import { useIsFirstSyncAttempt } from '../../hooks/useAccountState.js';
import MessagePanel from '../ui/MessagePanel.jsx';
import SkeletonRows from '../ui/SkeletonRows.jsx';
import RefreshButton from './RefreshButton.jsx';

export default function NotDownloadedPanel({ title }) {
  if (useIsFirstSyncAttempt()) return <SkeletonRows />;
  return (
    <MessagePanel icon="cloud-off" title={title} detail={STRINGS.sync.notDownloadedHint}>
      <RefreshButton />
    </MessagePanel>
  );
}
