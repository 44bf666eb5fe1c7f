import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import { useAccountState } from '../../hooks/useAccountState.js';
import PillButton from '../ui/PillButton.jsx';

export default function RefreshButton() {
  const { account } = useSession();
  const isSyncing = useAccountState((state) => state.isSyncing);
  return (
    <PillButton
      tone="secondary"
      icon="refresh"
      label={STRINGS.sync.refresh}
      isBusy={isSyncing}
      onPress={account.forceSync}
    />
  );
}
