import { RequestFailure } from '../api/requestFailure.js';
import { groupBy } from '../../domain/groupBy.js';
import { pullAssignments } from './pull.js';
import { pushOps } from './push.js';

async function captureFailure(runStep) {
  try {
    await runStep();
    return null;
  } catch (error) {
    return error instanceof RequestFailure ? error : { code: 'storage_error', retryAfterMs: 0 };
  }
}

function buildRejectionEvents(rejectedEntries) {
  const groups = groupBy(rejectedEntries, ({ op, reason }) => `${reason}/${op.payload.serviceId}`);
  return [...groups.values()].map((entries) => {
    const [{ op, labels, reason }] = entries;
    return {
      type: 'ops_rejected',
      serviceId: op.payload.serviceId,
      routeName: labels.routeName,
      reason,
      opCount: entries.length,
    };
  });
}

/** Creates the procedure for one sync: push, then pull, and the reaction to each kind of failure. */
export function createSyncRunner({ emitEvent, onAccountDisabled, ...dependencies }) {
  let isSessionExpired = false;

  async function runPull() {
    const changes = await pullAssignments(dependencies);
    for (const change of changes) emitEvent({ type: 'assignment_changed', ...change });
    isSessionExpired = false;
  }

  async function collectFailures(shouldPull) {
    // The queue is held, but pulls continue: only they can report that the account was disabled.
    if (isSessionExpired) {
      const pullFailure = await captureFailure(runPull);
      if (pullFailure) return [pullFailure];
    }

    const rejectedEntries = [];
    const pushFailure = await captureFailure(() =>
      pushOps(dependencies, (entries) => {
        rejectedEntries.push(...entries.filter((entry) => entry.status === 'rejected'));
      }),
    );
    buildRejectionEvents(rejectedEntries).forEach(emitEvent);

    const isPullNeeded = shouldPull || rejectedEntries.length > 0;
    if (!isPullNeeded || pushFailure?.code === 'account_disabled') return [pushFailure];
    return [pushFailure, await captureFailure(runPull)];
  }

  async function runSync({ shouldPull }) {
    const failures = (await collectFailures(shouldPull)).filter(Boolean);
    if (failures.length === 0) return null;

    const codes = failures.map((failure) => failure.code);
    if (codes.includes('session_expired')) isSessionExpired = true;
    if (codes.includes('account_disabled')) onAccountDisabled();
    const retryAfterMs = Math.max(...failures.map((failure) => failure.retryAfterMs));
    return { code: codes[0], retryAfterMs };
  }

  return { runSync, isSessionExpired: () => isSessionExpired };
}
