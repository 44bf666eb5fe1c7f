import { groupBy } from '../../domain/groupBy.js';
import { REJECTION_REASONS } from '../../domain/opVerdict.js';
import { createDisplayChecker } from './displayInvariants.js';
import { NETWORK_FAULT_NAMES } from './faultyNetwork.js';

const KILL_STATES_BY_RECORD_TYPE = {
  op: 'killed at an op write or removal',
  verdict: 'killed at a verdict write or removal',
  snapshot: 'killed at a snapshot write or removal',
};

/** The states whose frequency the simulation reports. A run that misses one proves too little. */
export const TRACKED_STATES = [
  ...NETWORK_FAULT_NAMES,
  ...Object.values(KILL_STATES_BY_RECORD_TYPE),
  'killed at a session or key write',
  'killed during an action',
  'action refused by a failed write',
  'start-up failed',
  'judged op sent again',
  'pull contains an op that is still queued',
  'pull drops a service with unsent ops',
  'session expired with unsent ops',
  'account disabled',
  'ops held for another monitor',
  'loss confirmed at sign-out',
  'student pending after an undo',
  'student shown as not accepted',
  'student recorded by both phones',
  'future createdAt corrected',
  ...REJECTION_REASONS.filter((reason) => reason !== 'invalid').map(
    (reason) => `rejected as ${reason}`,
  ),
];

/** Creates the observer of one history. It checks each published state and notes what is reached. */
export function createObserver(journal) {
  const reachedStates = new Set();
  // An error thrown inside a listener would be handled by the code under test.
  const errors = [];
  const markReached = (stateName) => reachedStates.add(stateName);
  const recordError = (error) => errors.push(error);
  const checkDisplay = createDisplayChecker(journal, markReached);

  function observeVerdicts({ results }) {
    for (const { id, reason } of results) {
      if (journal.judgedOpIds.has(id)) markReached('judged op sent again');
      if (reason) markReached(`rejected as ${reason}`);
      journal.judgedOpIds.add(id);
    }
  }

  function observePull({ services, confirmations }, state) {
    for (const view of state.services.filter(({ unsentCount }) => unsentCount > 0)) {
      if (!services.some(({ id }) => id === view.id)) {
        markReached('pull drops a service with unsent ops');
      }
      if (confirmations.some(({ id }) => view.unsentRecordIds.has(id) && !journal.isUndone(id))) {
        markReached('pull contains an op that is still queued');
      }
    }
  }

  return {
    reachedStates,
    markReached,
    recordError,

    throwRecordedError() {
      if (errors.length > 0) throw errors[0];
    },

    observeKill(key) {
      const recordType = key.split('/')[2];
      markReached(KILL_STATES_BY_RECORD_TYPE[recordType] ?? 'killed at a session or key write');
    },

    observeReply(path, { status, text }, account) {
      if (status === 400 || status >= 500) recordError(new Error(`${path} got ${status}: ${text}`));
      if (status !== 200) return;
      if (path === '/ops') observeVerdicts(JSON.parse(text));
      if (path.startsWith('/assignments') && account) {
        observePull(JSON.parse(text), account.getState());
      }
    },

    observeSession({ phase, account, heldOpCount, isAccountDisabled }) {
      if (phase === 'load_failed') markReached('start-up failed');
      if (isAccountDisabled) markReached('account disabled');
      if (account && heldOpCount > 0) markReached('ops held for another monitor');
    },

    observeAccount(owner, state) {
      if (state.isSessionExpired && state.unsentCount > 0) {
        markReached('session expired with unsent ops');
      }
      if (state.services.some(({ counts }) => counts.rejected > 0)) {
        markReached('student shown as not accepted');
      }
      try {
        checkDisplay(owner, state);
      } catch (error) {
        recordError(error);
      }
    },

    observeTables({ ledger, confirmations }) {
      if (ledger.some(({ id, createdAt }) => journal.getEntry(id).op?.createdAt > createdAt)) {
        markReached('future createdAt corrected');
      }
      const groups = groupBy(confirmations, (row) => `${row.serviceId}/${row.studentId}`);
      for (const rows of groups.values()) {
        const deviceIds = new Set(rows.map(({ deviceId }) => deviceId));
        if (deviceIds.size > 1) markReached('student recorded by both phones');
      }
    },
  };
}
