import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useAccountState } from '../../hooks/useAccountState.js';
import Icon from '../ui/Icon.jsx';
import Notice from '../ui/Notice.jsx';
import TouchTarget from '../ui/TouchTarget.jsx';

export default function SessionExpiredNotice() {
  const isSessionExpired = useAccountState((state) => state.isSessionExpired);
  if (!isSessionExpired) return null;
  return (
    <TouchTarget onPress={() => router.navigate(PATHS.signIn)}>
      <Notice
        isAlert
        icon="lock-clock"
        title={STRINGS.sync.signInToSync}
        detail={STRINGS.sync.signInToSyncHint}
      >
        <Icon name="chevron-right" tone="warning" />
      </Notice>
    </TouchTarget>
  );
}
