import { getRetryDelayMs } from './backoff.js';

export const SYNC_INTERVAL_MS = 60_000;

/**
 * Decides when to sync, and runs one sync at a time.
 *
 * @param runSync Called with `{ shouldPull }`. Resolves to null on success, otherwise to
 *   `{ code, retryAfterMs }`.
 */
export function createScheduler({ clock, runSync, onChange }) {
  let queuedRequest = null;
  let queueRun = null;
  let failureCode = null;
  let failureCount = 0;
  let backoffStep = 0;
  let retryTimer = null;
  let intervalTimer = null;
  let isStopped = false;

  function recordResult(failure) {
    failureCode = failure?.code ?? null;
    failureCount = failure ? failureCount + 1 : 0;
    backoffStep = failure ? backoffStep + 1 : 0;
    if (failure && !isStopped) {
      retryTimer = clock.setTimeout(forceSync, getRetryDelayMs(backoffStep, failure.retryAfterMs));
    }
  }

  function takeRequest() {
    const request = queuedRequest;
    queuedRequest = null;
    // A request that waits for the backoff is dropped, because the retry is a full sync.
    const mustWait = failureCount > 0 && !request?.shouldSkipBackoff;
    return isStopped || mustWait ? null : request;
  }

  async function runQueue(firstRequest) {
    try {
      for (let request = firstRequest; request; request = takeRequest()) {
        clock.clearTimeout(retryTimer);
        recordResult(await runSync(request));
      }
    } finally {
      queueRun = null;
      onChange();
    }
  }

  /** Resolves when no sync is running or queued. */
  function requestSync({ shouldPull = false, shouldSkipBackoff = false } = {}) {
    queuedRequest = {
      shouldPull: shouldPull || queuedRequest?.shouldPull,
      shouldSkipBackoff: shouldSkipBackoff || queuedRequest?.shouldSkipBackoff,
    };
    if (queueRun) return queueRun;

    const request = takeRequest();
    if (!request) return Promise.resolve();
    queueRun = runQueue(request);
    onChange();
    return queueRun;
  }

  function forceSync() {
    return requestSync({ shouldPull: true, shouldSkipBackoff: true });
  }

  function scheduleInterval() {
    intervalTimer = clock.setTimeout(() => {
      scheduleInterval();
      requestSync({ shouldPull: true });
    }, SYNC_INTERVAL_MS);
  }

  return {
    requestSync,
    forceSync,
    getStatus: () => ({ isSyncing: queueRun !== null, failureCode, failureCount }),

    // A new connection is often reported before it carries traffic, so its first sync can fail.
    syncAfterReconnect() {
      backoffStep = 0;
      forceSync();
    },

    start() {
      scheduleInterval();
      forceSync();
    },

    stop() {
      isStopped = true;
      clock.clearTimeout(retryTimer);
      clock.clearTimeout(intervalTimer);
    },
  };
}
