import { StyleSheet } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import NotDownloadedPanel from '../sync/NotDownloadedPanel.jsx';
import MessagePanel from '../ui/MessagePanel.jsx';
import Notice from '../ui/Notice.jsx';
import PillButton from '../ui/PillButton.jsx';
import SkeletonRows from '../ui/SkeletonRows.jsx';
import Typography from '../ui/Typography.jsx';

/** What follows the last History card. `history` is the result of `useHistoryList`. */
export default function HistoryFooter({ history }) {
  const { items, isDownloaded, isFetching, hasFailed, hasMore, fetchMore } = history;

  if (!isDownloaded) return <NotDownloadedPanel title={STRINGS.history.notDownloaded} />;
  if (isFetching) return <SkeletonRows rowCount={2} />;
  if (hasMore) {
    return (
      <>
        {hasFailed && <Notice isAlert icon="cloud-off" title={STRINGS.history.olderFailed} />}
        <PillButton tone="secondary" label={STRINGS.history.loadOlder} onPress={fetchMore} />
      </>
    );
  }
  if (items.length === 0) return <MessagePanel icon="history" {...STRINGS.history.empty} />;
  return (
    <Typography variant="bodySmall" color="onSurfaceVariant" style={styles.end}>
      {STRINGS.history.complete}
    </Typography>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'center' } });
