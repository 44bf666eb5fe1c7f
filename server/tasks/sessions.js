import { hash } from 'node:crypto';
import { findSessions, setLastSyncAt, setLastUsedAt } from '../sql/sessions.js';
import { createBatchQueue } from './batchQueue.js';
import { createRateLimiter } from './rateLimiter.js';
import { RequestError } from './requestError.js';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** `last_used_at` and `last_sync_at` are rewritten only when they are at least this old. */
const ACTIVITY_RESOLUTION_MS = 60_000;

export function hashToken(token) {
  return hash('sha256', token);
}

export function assertAccountActive({ isActive }) {
  if (!isActive) throw new RequestError('account_disabled', 'The account is disabled.');
}

export function createSessionTasks({ pool, now }) {
  const findSession = createBatchQueue((tokenHashes) => findSessions(pool, tokenHashes));
  const extendSession = createBatchQueue((tokenHashes) => setLastUsedAt(pool, tokenHashes, now()));
  const updateLastSync = createBatchQueue((monitorIds) => setLastSyncAt(pool, monitorIds, now()));
  const countCall = createRateLimiter();

  /** Returns the session of `token`, which may be undefined, or throws a RequestError. */
  async function authenticateToken(token) {
    const session = token && (await findSession(hashToken(token)));
    const nowMs = now();
    if (session) assertAccountActive(session);
    if (!session || nowMs - session.lastUsedAtMs > SESSION_LIFETIME_MS) {
      throw new RequestError('session_expired', 'The token is missing, unknown or expired.');
    }
    countCall(session.monitorId, nowMs);
    if (nowMs - session.lastUsedAtMs >= ACTIVITY_RESOLUTION_MS) {
      await extendSession(session.tokenHash);
    }
    return session;
  }

  async function recordSync({ monitorId, lastSyncAtMs }) {
    if (now() - lastSyncAtMs >= ACTIVITY_RESOLUTION_MS) await updateLastSync(monitorId);
  }

  return { authenticateToken, recordSync };
}
