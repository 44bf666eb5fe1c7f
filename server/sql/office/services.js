const SERVICES = `
  select services.id, date, status, monitor_id as "monitorId", started_at as "startedAt",
    routes.name as "routeName"
  from services join routes on routes.id = route_id`;

/** Returns and locks the services of `date`, or only that of `routeId` if it is given. */
export async function lockServices(client, date, routeId) {
  const { rows } = await client.query(
    `${SERVICES} where date = $1 and ($2::uuid is null or route_id = $2)
     order by services.id for no key update of services`,
    [date, routeId],
  );
  return rows;
}

export async function selectServiceInProgress(client, monitorId) {
  const { rows } = await client.query(
    `${SERVICES} where monitor_id = $1 and status = 'in_progress'`,
    [monitorId],
  );
  return rows[0];
}

/** Returns `{ count, firstDate }` of a monitor's services in progress or scheduled from `today`. */
export async function selectOpenServices(client, monitorId, today) {
  const { rows } = await client.query(
    `select count(*), min(date) as "firstDate" from services
     where monitor_id = $1 and (status = 'in_progress' or (status = 'scheduled' and date >= $2))`,
    [monitorId, today],
  );
  return rows[0];
}

export async function markServicesCancelled(client, serviceIds) {
  await client.query(`update services set status = 'cancelled' where id = any($1)`, [serviceIds]);
}

export async function markServiceRestored(client, serviceId) {
  await client.query(
    `update services
     set status = case
       when ended_at is not null then 'completed'
       when started_at is not null then 'in_progress'
       else 'scheduled' end
     where id = $1`,
    [serviceId],
  );
}

export async function updateServiceMonitor(client, serviceId, monitorId) {
  await client.query(
    `update services
     set monitor_id = $2, regular_monitor_id = coalesce(regular_monitor_id, monitor_id)
     where id = $1`,
    [serviceId, monitorId],
  );
}
