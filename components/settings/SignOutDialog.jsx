import { STRINGS } from '../../constants/strings.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import Dialog from '../ui/Dialog.jsx';

export default function SignOutDialog({ onDismiss }) {
  const { unsentCount, isBusy, signOut } = useSignOut({ onFailure: onDismiss });

  if (unsentCount === 0) {
    return (
      <Dialog
        title={STRINGS.settings.signOutTitle}
        message={STRINGS.settings.signOutBody}
        action={{ label: STRINGS.settings.signOut, isBusy, onPress: signOut }}
        onDismiss={onDismiss}
      />
    );
  }
  // The safe choice takes the position of "Sign out", so that a double tap loses nothing.
  return (
    <Dialog
      title={STRINGS.sync.waiting(unsentCount)}
      message={STRINGS.settings.signOutLossBody}
      action={{ label: STRINGS.settings.staySignedIn, onPress: onDismiss }}
      secondaryAction={{
        label: STRINGS.settings.signOutAndLose,
        tone: 'errorSoft',
        isBusy,
        onPress: signOut,
      }}
      onDismiss={onDismiss}
    />
  );
}
