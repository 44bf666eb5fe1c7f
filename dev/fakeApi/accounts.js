import { loginRequestSchema } from '../../domain/requestSchemas.js';
import { ErrorReply, parseInput } from './replies.js';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const FAILURE_THRESHOLD = 5;
const LOGIN_DELAY_MS = 30_000;

function countLoginAttempt({ failuresByLogin }, login, nowMs) {
  const { failureCount = 0, retryAtMs = 0 } = failuresByLogin.get(login) ?? {};
  if (failureCount >= FAILURE_THRESHOLD && nowMs < retryAtMs) {
    const retryAfterSeconds = Math.ceil((retryAtMs - nowMs) / 1000);
    throw new ErrorReply(429, 'too_many_requests', { 'retry-after': String(retryAfterSeconds) });
  }
  failuresByLogin.set(login, { failureCount: failureCount + 1, retryAtMs: nowMs + LOGIN_DELAY_MS });
}

export function handleLoginRequest({ store, nowMs, body }) {
  const { login, password, deviceId } = parseInput(loginRequestSchema, body);
  const account = [...store.monitors.values()].find(
    ({ username, email }) => login === username || login === email,
  );
  countLoginAttempt(store, account?.username ?? login, nowMs);
  if (account?.password !== password) throw new ErrorReply(401, 'wrong_credentials');
  store.failuresByLogin.delete(account.username);
  if (!account.active) throw new ErrorReply(403, 'account_disabled');

  const { id, fullName, phone, username, email } = account;
  const token = `fake-session-token-${store.sessionsByToken.size + 1}`;
  store.sessionsByToken.set(token, { monitorId: id, deviceId, lastUsedAtMs: nowMs });
  return { body: { token, monitor: { id, fullName, phone, username, email } } };
}

/** Returns the session of the request's bearer token, or throws a 401 or 403 reply. */
export function authenticateRequest(store, headers, nowMs) {
  const token = headers.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = store.sessionsByToken.get(token);
  if (session && !store.monitors.get(session.monitorId).active) {
    throw new ErrorReply(403, 'account_disabled');
  }
  if (!session || nowMs - session.lastUsedAtMs > SESSION_LIFETIME_MS) {
    throw new ErrorReply(401, 'session_expired');
  }
  session.lastUsedAtMs = nowMs;
  return session;
}

export function handleDeletionRequest({ store: { deletionRequests }, session, serverTime }) {
  const { monitorId } = session;
  const isOwnRequest = (request) => request.monitorId === monitorId;
  if (!deletionRequests.some(isOwnRequest)) {
    const id = `deletion-request-${deletionRequests.length + 1}`;
    deletionRequests.push({ id, monitorId, createdAt: serverTime, status: 'open' });
  }
  return { body: deletionRequests.find(isOwnRequest) };
}
