const MONITORS = `
  select monitors.id, username, email, full_name as "fullName", phone, active,
    last_sync_at as "lastSyncAt"
  from monitors join auth_users on auth_users.id = auth_user_id`;

export async function selectMonitors(client) {
  const { rows } = await client.query(`${MONITORS} where username is not null order by username`);
  return rows;
}

export async function selectMonitorsByIds(client, monitorIds) {
  const { rows } = await client.query(`${MONITORS} where monitors.id = any($1)`, [monitorIds]);
  return rows;
}

export async function selectMonitorByUsername(client, username) {
  const { rows } = await client.query(`${MONITORS} where username = $1`, [username]);
  return rows[0];
}

/** Creates an account and returns its generated password. */
export async function insertMonitor(client, { username, fullName, email, phone }) {
  const { rows } = await client.query('select create_monitor($1, $2, $3, $4) as password', [
    username,
    fullName,
    email,
    phone,
  ]);
  return rows[0].password;
}

/** Sets and returns a generated password, and expires the monitor's sessions. */
export async function replacePassword(client, monitorId) {
  const { rows } = await client.query(
    `update auth_users set password_hash = hash_password(password)
     from monitors, generate_password() as password
     where monitors.id = $1 and auth_users.id = monitors.auth_user_id
     returning password`,
    [monitorId],
  );
  // The rows are kept, so that a lost phone still gets account_disabled if the office disables it.
  await client.query(`update sessions set last_used_at = 'epoch' where monitor_id = $1`, [
    monitorId,
  ]);
  return rows[0].password;
}

export async function updateMonitorActive(client, monitorId, isActive) {
  await client.query('update monitors set active = $2 where id = $1', [monitorId, isActive]);
}
