import { randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { findAccount, insertSession } from '../sql/sessions.js';
import { countLoginAttempt, resetLoginThrottle } from './loginThrottle.js';
import { RequestError } from './requestError.js';
import { assertAccountActive, hashToken } from './sessions.js';

const TOKEN_BYTES = 32;

// Logins use at most this many database connections and libuv threads; gzip shares the latter.
const LOGIN_CONCURRENCY = 2;
const MAX_QUEUED_LOGINS = 300;

// Matches no password, at the cost of a real hash, so timing does not reveal an unknown login.
const UNMATCHABLE_HASH = `$2a$10$${'.'.repeat(53)}`;

function createWrongCredentialsError() {
  return new RequestError('wrong_credentials', 'The login or the password is wrong.');
}

export function createLoginTasks({ pool, now }) {
  const limitConcurrency = pLimit(LOGIN_CONCURRENCY);

  async function verifyCredentials({ login, password }) {
    const account = await findAccount(pool, login);
    // An account's username and e-mail address share one failure count.
    const throttledLogin = account?.username ?? login;
    await countLoginAttempt(pool, throttledLogin, now());
    const isMatch = await bcrypt.compare(password, account?.passwordHash ?? UNMATCHABLE_HASH);
    if (!isMatch) throw createWrongCredentialsError();
    await resetLoginThrottle(pool, throttledLogin);
    assertAccountActive(account);
    return account;
  }

  async function createSession({ deviceId, ...credentials }) {
    const { passwordHash, isActive, ...monitor } = await verifyCredentials(credentials);
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const isInserted = await insertSession(pool, {
      tokenHash: hashToken(token),
      monitorId: monitor.id,
      deviceId,
      passwordHash,
      nowMs: now(),
    });
    if (!isInserted) throw createWrongCredentialsError();
    return { token, monitor };
  }

  /** Returns `{ token, monitor }` for `{ login, password, deviceId }`, or throws a RequestError. */
  async function logInMonitor(loginRequest) {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_LOGINS) {
      throw new RequestError('unavailable', `${MAX_QUEUED_LOGINS} logins are already queued.`);
    }
    return limitConcurrency(createSession, loginRequest);
  }

  return { logInMonitor };
}
