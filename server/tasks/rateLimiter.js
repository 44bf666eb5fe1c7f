import { RequestError } from './requestError.js';

const MAX_CALLS_PER_WINDOW = 600;
const WINDOW_MS = 60_000;

/** Creates `countCall(monitorId, nowMs)`, which throws once an account exceeds its call rate. */
export function createRateLimiter() {
  // Bounded by the number of accounts, because only authenticated calls are counted.
  const windowsByMonitorId = new Map();

  return function countCall(monitorId, nowMs) {
    let callWindow = windowsByMonitorId.get(monitorId);
    if (!callWindow || Math.abs(nowMs - callWindow.startMs) >= WINDOW_MS) {
      callWindow = { startMs: nowMs, callCount: 0 };
      windowsByMonitorId.set(monitorId, callWindow);
    }
    callWindow.callCount += 1;
    if (callWindow.callCount > MAX_CALLS_PER_WINDOW) {
      throw new RequestError(
        'too_many_requests',
        `The account exceeded ${MAX_CALLS_PER_WINDOW} calls a minute.`,
        { retryAfterMs: callWindow.startMs + WINDOW_MS - nowMs },
      );
    }
  };
}
