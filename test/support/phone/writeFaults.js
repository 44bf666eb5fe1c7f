/**
 * Creates the fault injector through which the storage stand-ins perform each single-key write.
 *
 * Each method selects writes with `{ keyPattern, skipCount, count }`: of the writes whose key
 * matches, `skipCount` succeed and the next `count` are affected. With `isApplied`, the write
 * reaches the disk before the fault occurs.
 */
export function createWriteFaults({ onKill = () => {} } = {}) {
  let faults = [];

  function addFault(options, trigger) {
    faults.push({ keyPattern: /^/, skipCount: 0, count: 1, isApplied: false, ...options, trigger });
  }

  function consumeFault(key) {
    const fault = faults.find(({ keyPattern, count }) => count > 0 && keyPattern.test(key));
    if (!fault) return null;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault;
  }

  return {
    failWrites(options) {
      addFault(options, (key) => Promise.reject(new Error(`Injected write failure at ${key}`)));
    },

    /** Calls `onKill(key)` at the selected write, which then never settles. */
    killAtWrite(options) {
      addFault(options, (key) => new Promise(() => onKill(key)));
    },

    /** Suspends the selected writes. Returns `resumeWrites(error)`; with `error`, they fail. */
    suspendWrites(options) {
      let resumeWrites;
      const resumed = new Promise((resolve) => (resumeWrites = resolve));
      addFault(options, () => resumed.then((error) => error && Promise.reject(error)));
      return resumeWrites;
    },

    clearFaults() {
      faults = [];
    },

    async runWrite(key, applyWrite) {
      const fault = consumeFault(key);
      if (fault && !fault.isApplied) await fault.trigger(key);
      applyWrite();
      if (fault?.isApplied) await fault.trigger(key);
    },
  };
}
