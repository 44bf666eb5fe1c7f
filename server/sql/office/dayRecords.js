// `bounds` is `{ date, startsAt, endsAt }`: a date and the instants at which it starts and ends.

const REJECTED_CONFIRMS = `
  select service_id as "serviceId", monitor_id as "monitorId", type, created_at as "createdAt",
    payload, reason, voided
  from rejected_ops where type = 'confirm'`;

// A rejected op's service id is arbitrary text, and casting a malformed one would throw.
const REJECTED_SERVICE_UUID = `
  case when service_id ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' then service_id::uuid end`;

/**
 * Returns, by route name, the ids of the services that are planned for the date or have a record
 * within `bounds`. `nearbyRange` holds the dates whose services a phone could start on that date.
 */
export async function selectDayServiceIds(client, { date, startsAt, endsAt }, nearbyRange) {
  const { rows } = await client.query(
    `select services.id from services join routes on routes.id = route_id
     where services.id in (
       select id from services where date = $1
       union
       select id from services
       where (date between $4 and $5 or status = 'in_progress') and date <> $1
         and started_at < $3 and coalesce(ended_at, 'infinity') >= $2
         and exists (
           select from confirmations
           where service_id = services.id and confirmed_at >= $2 and confirmed_at < $3)
       union
       select ${REJECTED_SERVICE_UUID} from rejected_ops
       where type = 'confirm' and created_at >= $2 and created_at < $3)
     order by routes.name, date`,
    [date, startsAt, endsAt, nearbyRange.from, nearbyRange.to],
  );
  return rows.map((row) => row.id);
}

/** Narrows `serviceIds` to the services whose route or records may name one of `studentIds`. */
export async function selectServiceIdsOfStudents(client, serviceIds, studentIds) {
  const { rows } = await client.query(
    `select services.id from services left join route_versions on version = route_version
     where services.id = any($1) and (
       route_id in (select route_id from route_students where student_id = any($2))
       or jsonb_path_query_array(content, '$.stops[*].studentIds[*]') ?| $2
       or services.id in (
         select service_id from confirmations where service_id = any($1) and student_id = any($2))
       or services.id::text in (
         select service_id from rejected_ops where payload ->> 'studentId' = any($2)))`,
    [serviceIds, studentIds],
  );
  return rows.map((row) => row.id);
}

/** Returns the services in the order of `serviceIds`, each with the `route` that it uses. */
export async function selectServicesWithRoutes(client, serviceIds) {
  const { rows } = await client.query(
    `select id, date, status, monitor_id as "monitorId", regular_monitor_id as "regularMonitorId",
       started_at as "startedAt", ended_at as "endedAt", vehicle_label as "vehicleLabel",
       bus_checked as "busChecked", coalesce(content, build_route_content(route_id)) as route
     from services left join route_versions on version = route_version
     where id = any($1) order by array_position($1, id)`,
    [serviceIds],
  );
  return rows;
}

export async function selectConfirmations(client, serviceIds) {
  const { rows } = await client.query(
    `select id, service_id as "serviceId", student_id as "studentId", monitor_id as "monitorId",
       stop_name as "stopName", kind, method, confirmed_at as "confirmedAt", voided
     from confirmations where service_id = any($1)`,
    [serviceIds],
  );
  return rows;
}

export async function selectRejections(client, serviceIds) {
  const { rows } = await client.query(
    `${REJECTED_CONFIRMS} and service_id = any($1) order by created_at`,
    [serviceIds],
  );
  return rows;
}

/** Returns the rejected confirms within `bounds` that name no existing service. */
export async function selectOrphanRejections(client, { startsAt, endsAt }) {
  const { rows } = await client.query(
    `${REJECTED_CONFIRMS} and created_at >= $1 and created_at < $2
       and not exists (select from services where services.id = ${REJECTED_SERVICE_UUID})
     order by created_at`,
    [startsAt, endsAt],
  );
  return rows;
}
