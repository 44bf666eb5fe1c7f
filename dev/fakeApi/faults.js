/** Creates the switches that make the fake API fail, delay or reject. */
export function createFaults() {
  let failures = [];
  let delayMs = 0;
  let rejection = null;

  return {
    /**
     * Fails the next `count` requests (Infinity for all) to `path`, or to any path if omitted.
     * With `status`, they get that reply with the error `code` and `headers`. Otherwise fetch
     * rejects: before the request is processed or, with `isReplyLost`, after it.
     */
    failRequests({ count = 1, ...failure } = {}) {
      failures.push({ ...failure, remainingCount: count });
    },

    /** Delays every reply. The request is processed first, and the delay honours its signal. */
    delayReplies(durationMs) {
      delayMs = durationMs;
    },

    /** Rejects every new op that satisfies `predicate` with `reason`. */
    rejectOps(reason, predicate = () => true) {
      rejection = { reason, predicate };
    },

    clearFaults() {
      failures = [];
      delayMs = 0;
      rejection = null;
    },

    consumeFailure(requestPath) {
      const failure = failures.find(
        ({ path = requestPath, remainingCount }) => path === requestPath && remainingCount > 0,
      );
      if (failure) failure.remainingCount -= 1;
      return failure;
    },

    getDelayMs: () => delayMs,

    getForcedReason: (op) => (rejection?.predicate(op) ? rejection.reason : null),
  };
}
