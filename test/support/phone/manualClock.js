import { setImmediate } from 'node:timers/promises';

/** Resolves after every promise chain that waits for neither a timer nor I/O has finished. */
export function flushPromises() {
  return setImmediate();
}

function createTimerQueue() {
  const timersById = new Map();
  const blockers = [];
  let lastTimerId = 0;
  let elapsedMs = 0;

  function findNextTimer() {
    let nextTimer;
    for (const timer of timersById.values()) {
      if (!nextTimer || timer.dueMs < nextTimer.dueMs) nextTimer = timer;
    }
    return nextTimer;
  }

  async function waitUntilIdle() {
    do {
      await Promise.all(blockers.splice(0));
      await flushPromises();
    } while (blockers.length > 0);
  }

  return {
    getElapsedMs: () => elapsedMs,

    setTimeout(callback, delayMs) {
      lastTimerId += 1;
      timersById.set(lastTimerId, { id: lastTimerId, callback, dueMs: elapsedMs + delayMs });
      return lastTimerId;
    },

    clearTimeout(timerId) {
      timersById.delete(timerId);
    },

    /** Makes `advanceTime` wait for `promise`, so that real I/O takes no simulated time. */
    blockUntil(promise) {
      blockers.push(promise);
    },

    /** Fires the timers due within `durationMs` in order, flushing promises after each. */
    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      await waitUntilIdle();
      for (let timer = findNextTimer(); timer?.dueMs <= endMs; timer = findNextTimer()) {
        timersById.delete(timer.id);
        elapsedMs = timer.dueMs;
        timer.callback();
        await waitUntilIdle();
      }
      elapsedMs = endMs;
    },
  };
}

/** Creates a `clock` adapter whose wall time starts at `startMs` and moves only on request. */
export function createManualClock(startMs, timerQueue = createTimerQueue()) {
  let originMs = startMs - timerQueue.getElapsedMs();
  const now = () => originMs + timerQueue.getElapsedMs();
  return {
    ...timerQueue,
    now,
    /** Moves the wall time by `offsetMs`, in either direction, without affecting timers. */
    jumpWallTime(offsetMs) {
      originMs += offsetMs;
    },
    /** Returns a clock that shares these timers, and whose wall time jumps independently. */
    forkClock: () => createManualClock(now(), timerQueue),
  };
}
