/**
 * Models one run of the app. After `kill`, its timers and listeners never fire and its native calls
 * never settle, so none of its code runs again, not even a `catch` or `finally` block.
 *
 * @param getLatencyMs Returns the duration of the next native call; 0 needs no timer.
 */
export function createAppProcess(clock, getLatencyMs) {
  let isAlive = true;

  const haltIfKilled = () => (isAlive ? undefined : new Promise(() => {}));

  function bindCallback(callback) {
    return () => {
      if (isAlive) callback();
    };
  }

  function bindCall(nativeCall) {
    return async (...args) => {
      const latencyMs = getLatencyMs();
      if (latencyMs > 0) await new Promise((resolve) => clock.setTimeout(resolve, latencyMs));
      return haltIfKilled() ?? nativeCall(...args).finally(haltIfKilled);
    };
  }

  /** Binds every method of `adapter`. All must be asynchronous. */
  function bindAdapter(adapter) {
    const methods = Object.entries(adapter).filter(([, value]) => typeof value === 'function');
    return Object.fromEntries(methods.map(([name, method]) => [name, bindCall(method)]));
  }

  return {
    bindCallback,
    bindCall,
    bindAdapter,
    kill() {
      isAlive = false;
    },
  };
}
