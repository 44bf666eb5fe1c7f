import { useMutation } from '@tanstack/react-query';
import { STRINGS } from '../../constants/strings.js';
import { useSession } from '../../context/SessionContext.jsx';
import { enqueueToast } from '../../context/toastStore.js';
import Dialog from '../ui/Dialog.jsx';
import Notice from '../ui/Notice.jsx';
import Typography from '../ui/Typography.jsx';

export default function DeletionDialog({ onDismiss }) {
  const { account } = useSession();
  const { mutate, isPending, error } = useMutation({
    mutationFn: account.requestDeletion,
    onSuccess() {
      onDismiss();
      enqueueToast(STRINGS.settings.deletionSent);
    },
  });

  return (
    <Dialog
      title={STRINGS.settings.deletionTitle}
      message={STRINGS.settings.deletionRemoves}
      action={{
        label: STRINGS.settings.deletionSend,
        tone: 'error',
        isBusy: isPending,
        onPress: () => mutate(),
      }}
      onDismiss={onDismiss}
    >
      <Typography color="onSurfaceVariant">{STRINGS.settings.deletionKeeps}</Typography>
      {error && (
        <Notice
          isAlert
          icon="cloud-off"
          tone="errorSoft"
          title={STRINGS.settings.deletionFailed}
          detail={STRINGS.syncFailure[error.code]}
        />
      )}
    </Dialog>
  );
}
