/** Locks the row of `loginHash`, creating it if needed. Returns `{ failureCount, lastFailedAt }`. */
export async function lockLoginFailures(client, loginHash, nowMs) {
  const { rows } = await client.query(
    `insert into login_failures (login_hash, failure_count, last_failed_at) values ($1, 0, $2)
     on conflict (login_hash) do update set failure_count = login_failures.failure_count
     returning failure_count as "failureCount", last_failed_at as "lastFailedAt"`,
    [loginHash, new Date(nowMs)],
  );
  return rows[0];
}

export async function incrementLoginFailures(client, loginHash, nowMs) {
  await client.query(
    `update login_failures set failure_count = failure_count + 1, last_failed_at = $2
     where login_hash = $1`,
    [loginHash, new Date(nowMs)],
  );
}

export async function deleteLoginFailures(pool, loginHash) {
  await pool.query('delete from login_failures where login_hash = $1', [loginHash]);
}

export async function deleteLoginFailuresBefore(pool, cutoffMs) {
  await pool.query('delete from login_failures where last_failed_at < $1', [new Date(cutoffMs)]);
}
