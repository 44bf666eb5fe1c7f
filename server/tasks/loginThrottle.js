import { hash } from 'node:crypto';
import {
  deleteLoginFailures,
  deleteLoginFailuresBefore,
  incrementLoginFailures,
  lockLoginFailures,
} from '../sql/loginFailures.js';
import { runTransaction } from '../sql/pool.js';
import { RequestError } from './requestError.js';

const FAILURE_THRESHOLD = 5;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;
const FAILURE_RETENTION_MS = 24 * 60 * 60_000;

function hashLogin(login) {
  return hash('sha256', login, 'buffer');
}

function getRemainingDelayMs({ failureCount, lastFailedAt }, nowMs) {
  if (failureCount < FAILURE_THRESHOLD) return 0;
  const delayMs = INITIAL_DELAY_MS * 2 ** (failureCount - FAILURE_THRESHOLD);
  return Date.parse(lastFailedAt) + Math.min(delayMs, MAX_DELAY_MS) - nowMs;
}

/**
 * Throws a RequestError if `login` is throttled. Otherwise counts the attempt as failed before the
 * password is verified, so that parallel attempts cannot exceed the threshold.
 */
export async function countLoginAttempt(pool, login, nowMs) {
  const loginHash = hashLogin(login);
  await deleteLoginFailuresBefore(pool, nowMs - FAILURE_RETENTION_MS);
  await runTransaction(pool, async (client) => {
    const failures = await lockLoginFailures(client, loginHash, nowMs);
    const retryAfterMs = getRemainingDelayMs(failures, nowMs);
    if (retryAfterMs > 0) {
      throw new RequestError('too_many_requests', 'Too many failed logins.', { retryAfterMs });
    }
    await incrementLoginFailures(client, loginHash, nowMs);
  });
}

export function resetLoginThrottle(pool, login) {
  return deleteLoginFailures(pool, hashLogin(login));
}
