// Each takes the monitor's id. Sessions are kept, so that the phones get account_disabled and
// delete their cached students.
const BLANKING_STATEMENTS = [
  'update monitors set full_name = null, phone = null, active = false where id = $1',
  `update auth_users set username = null, email = null, password_hash = null
   where id = (select auth_user_id from monitors where id = $1)`,
  'update sessions set device_id = null where monitor_id = $1',
  'update confirmations set device_id = null where monitor_id = $1',
  'update op_ledger set device_id = null where monitor_id = $1',
  `update deletion_requests set status = 'done' where monitor_id = $1`,
];

export async function selectDeletionRequests(client) {
  const { rows } = await client.query(
    `select deletion_requests.id, status, created_at as "createdAt", monitor_id as "monitorId",
       username, email, full_name as "fullName", last_sync_at as "lastSyncAt"
     from deletion_requests
     join monitors on monitors.id = monitor_id
     join auth_users on auth_users.id = auth_user_id
     order by status = 'done', created_at`,
  );
  return rows;
}

/** Removes a monitor's personal data, disables the account and closes its deletion request. */
export async function blankMonitor(client, monitorId) {
  for (const statement of BLANKING_STATEMENTS) await client.query(statement, [monitorId]);
}
