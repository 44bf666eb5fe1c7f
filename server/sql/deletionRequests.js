/** Creates an open deletion request for the monitor, or returns the one that is already open. */
export async function upsertDeletionRequest(pool, monitorId, nowMs) {
  const { rows } = await pool.query(
    `insert into deletion_requests (monitor_id, created_at) values ($1, $2)
     on conflict (monitor_id) where status = 'open' do update set status = 'open'
     returning id, monitor_id as "monitorId", created_at as "createdAt", status`,
    [monitorId, new Date(nowMs)],
  );
  return rows[0];
}
