import { defineStatement } from './statement.js';

const selectSessions = defineStatement(
  'select_sessions',
  `select encode(token_hash, 'hex') as "tokenHash", monitor_id as "monitorId",
     device_id as "deviceId", monitors.active as "isActive",
     date_part('epoch', last_used_at) * 1000 as "lastUsedAtMs",
     coalesce(date_part('epoch', last_sync_at) * 1000, 0) as "lastSyncAtMs"
   from unnest($1::text[]) as requested_hash
   join sessions on token_hash = decode(requested_hash, 'hex')
   join monitors on monitors.id = monitor_id`,
);

/** Returns the session of each hexadecimal token hash, in order; undefined for an unknown one. */
export async function findSessions(pool, tokenHashes) {
  const sessions = await selectSessions(pool, [tokenHashes]);
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
}

// Both updates skip locked rows: the next request repeats them, and none waits for the console.
const updateLastUsedAt = defineStatement(
  'update_last_used_at',
  `update sessions set last_used_at = $2
   where token_hash = any (array(
     select token_hash
     from unnest($1::text[]) as requested_hash
     join sessions on token_hash = decode(requested_hash, 'hex')
     for no key update of sessions skip locked))`,
);

const updateLastSyncAt = defineStatement(
  'update_last_sync_at',
  `update monitors set last_sync_at = $2
   where id = any (array(
     select id from monitors where id = any ($1) for no key update skip locked))`,
);

export async function setLastUsedAt(pool, tokenHashes, nowMs) {
  await updateLastUsedAt(pool, [tokenHashes, new Date(nowMs)]);
}

export async function setLastSyncAt(pool, monitorIds, nowMs) {
  await updateLastSyncAt(pool, [monitorIds, new Date(nowMs)]);
}

/** Finds the account whose username or e-mail address is the lower-case `login`. */
export async function findAccount(pool, login) {
  const { rows } = await pool.query(
    `select monitors.id, full_name as "fullName", phone, username, email, active as "isActive",
       password_hash as "passwordHash"
     from auth_users join monitors on auth_user_id = auth_users.id
     where username = $1 or email = $1`,
    [login],
  );
  return rows[0];
}

/** Returns false, and inserts nothing, if a password reset has replaced `passwordHash`. */
export async function insertSession(pool, { tokenHash, monitorId, deviceId, passwordHash, nowMs }) {
  const { rowCount } = await pool.query(
    `insert into sessions (token_hash, monitor_id, device_id, last_used_at)
     select decode($1, 'hex'), monitors.id, $3, $4
     from auth_users join monitors on auth_user_id = auth_users.id
     where monitors.id = $2 and password_hash = $5
     for share of auth_users`,
    [tokenHash, monitorId, deviceId, new Date(nowMs), passwordHash],
  );
  return rowCount === 1;
}
