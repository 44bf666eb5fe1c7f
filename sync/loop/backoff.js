const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 300_000];

/** Returns the delay before the next sync after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount, retryAfterMs = 0) {
  const backoffMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
  return Math.max(backoffMs, retryAfterMs);
}
