import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import { useAccountState } from '../../hooks/useAccountState.js';
import { formatInstant } from '../../utils/dateText.js';
import Dialog from '../ui/Dialog.jsx';
import LabeledValue from '../ui/LabeledValue.jsx';
import Notice from '../ui/Notice.jsx';
import LastSyncValue from './LastSyncValue.jsx';

/** Explains the sync badge: how many changes are unsent, since when, and why. */
export default function SyncDialog({ onDismiss }) {
  const { account } = useSession();
  const { unsentCount, oldestUnsentAt, failureCode, isSyncing, timeZone } = useAccountState(
    (state) => state,
  );

  return (
    <Dialog
      title={unsentCount > 0 ? STRINGS.sync.waiting(unsentCount) : STRINGS.sync.nothingWaiting}
      message={STRINGS.sync.savedOnPhone}
      action={{
        label: STRINGS.sync.forceSync,
        icon: 'sync',
        isBusy: isSyncing,
        onPress: account.forceSync,
      }}
      secondaryAction={{ label: STRINGS.common.close }}
      onDismiss={onDismiss}
    >
      <LabeledValue
        icon="schedule"
        label={STRINGS.sync.waitingSince}
        value={oldestUnsentAt && formatInstant(oldestUnsentAt, timeZone)}
      />
      <LastSyncValue />
      {failureCode && <Notice icon="cloud-off" title={STRINGS.syncFailure[failureCode]} />}
    </Dialog>
  );
}
