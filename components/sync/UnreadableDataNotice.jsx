import { STRINGS } from '../../constants/strings.js';
import { useAccountState } from '../../hooks/useAccountState.js';
import Notice from '../ui/Notice.jsx';

export default function UnreadableDataNotice() {
  const opCount = useAccountState((state) => state.unreadableOpCount);
  const isSnapshotUnreadable = useAccountState((state) => state.isSnapshotUnreadable);
  return (
    <>
      {opCount > 0 && (
        <Notice
          icon="report"
          tone="errorSoft"
          title={STRINGS.sync.unreadable(opCount)}
          detail={STRINGS.sync.unreadableHint}
        />
      )}
      {isSnapshotUnreadable && (
        <Notice
          icon="report"
          title={STRINGS.sync.snapshotUnreadable}
          detail={STRINGS.sync.snapshotUnreadableHint}
        />
      )}
    </>
  );
}
