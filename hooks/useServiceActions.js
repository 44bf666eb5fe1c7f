import { STRINGS } from '../constants/strings.js';
import { useAdapters } from '../context/AdaptersContext.js';
import { useSession } from '../context/SessionContext.jsx';
import { enqueueToast } from '../context/toastStore.js';
import { listStopEntries } from '../domain/roster.js';
import { findService } from './useAccountState.js';

async function reportRefusal(pendingResult) {
  const result = await pendingResult;
  const refusal = STRINGS.refusal[result.outcome];
  if (refusal) enqueueToast(`${refusal.title}. ${refusal.detail}`, { tone: 'error' });
  return result;
}

/** Returns the manual actions on a service. Each reports a refusal or a notice in a toast. */
export function useServiceActions(serviceId) {
  const { account } = useSession();
  const { vibration } = useAdapters();

  async function goToNextStop() {
    const { currentStop, roster } = findService(account.getState(), serviceId) ?? {};
    const pendingEntries = listStopEntries(roster, currentStop).filter(
      ({ status }) => status === 'pending',
    );
    const { outcome } = await reportRefusal(account.moveStop(serviceId, 1));
    if (outcome === 'recorded' && pendingEntries.length > 0) {
      enqueueToast(STRINGS.run.leftPending(pendingEntries.length, currentStop.name), {
        topic: 'next-stop',
      });
    }
  }

  async function confirmStudent(studentId) {
    const result = await reportRefusal(account.confirmStudent(serviceId, studentId));
    if (result.outcome !== 'recorded') return;
    vibration.playSignal('success');
    if (result.assignedStopName) {
      const tone = result.op.payload.kind === 'dropped' ? 'amber' : 'inverse';
      enqueueToast(STRINGS.common.assignedStop(result.assignedStopName), {
        tone,
        topic: 'assigned-stop',
      });
    }
  }

  return {
    goToNextStop,
    goToPreviousStop: () => reportRefusal(account.moveStop(serviceId, -1)),
    confirmStudent,
    markAbsent: (studentId) => reportRefusal(account.markAbsent(serviceId, studentId)),
    undoConfirmation: (confirmationId) =>
      reportRefusal(account.undoConfirmation(serviceId, confirmationId)),
    startService: () => reportRefusal(account.startService(serviceId)),
    endService: (busChecked) => reportRefusal(account.endService(serviceId, { busChecked })),
  };
}
