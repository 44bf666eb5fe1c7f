import { useEffect } from 'react';
import { STRINGS } from '../constants/strings.js';
import { useAdapters } from '../context/AdaptersContext.js';
import { useSession } from '../context/SessionContext.jsx';
import { enqueueToast } from '../context/toastStore.js';
import { formatRejectionReason } from '../utils/displayText.js';

function showRejectionToast({ serviceId, routeName, reason, opCount }) {
  const message = `${STRINGS.rejection.toast(routeName, opCount)} ${formatRejectionReason(reason)}`;
  enqueueToast(message, { tone: 'error', topic: `${serviceId}/${reason}` });
}

/** Shows rejections as toasts, and passes changes to today's services to the notifier, if any. */
export function useSyncEvents() {
  const { client } = useSession();
  const { notifier } = useAdapters();

  useEffect(() => {
    return client.subscribeToEvents((event) => {
      if (event.type === 'ops_rejected') showRejectionToast(event);
      else notifier?.notify(STRINGS.notifier[event.kind], event.routeName);
    });
  }, [client, notifier]);
}
