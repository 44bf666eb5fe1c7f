import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { STRINGS } from '../constants/strings.js';
import { useSession } from '../context/SessionContext.jsx';
import { enqueueToast } from '../context/toastStore.js';

/**
 * `signOut` first tries to send everything. If ops remain, it only sets `unsentCount`; calling it
 * again then accepts the loss of that many.
 */
export function useSignOut({ onFailure }) {
  const { client } = useSession();
  const [unsentCount, setUnsentCount] = useState(0);
  const mutation = useMutation({
    mutationFn: () => client.signOut({ confirmedUnsentCount: unsentCount }),
    onSuccess(result) {
      if (result.outcome === 'has_unsent_ops') setUnsentCount(result.unsentCount);
      if (result.outcome === 'storage_error') {
        enqueueToast(STRINGS.settings.signOutFailed, { tone: 'error' });
        onFailure();
      }
    },
  });
  return { unsentCount, isBusy: mutation.isPending, signOut: () => mutation.mutate() };
}
