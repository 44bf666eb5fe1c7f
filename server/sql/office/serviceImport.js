import { stageRows } from './staging.js';

const PERIOD_COLUMN_TYPES = {
  line: 'integer',
  route_id: 'uuid',
  monitor_id: 'uuid',
  vehicle: 'text',
  first_date: 'date',
  last_date: 'date',
};

// A service that was started, cancelled or reassigned. An import never changes one.
const IS_PROTECTED = `(
  services.status <> 'scheduled'
  or services.monitor_id <> coalesce(services.regular_monitor_id, services.monitor_id))`;

/**
 * Expands `periods` into `staged_days`, with a row for each line and date, and `staged_services`,
 * with the first of those rows for each route and date.
 */
export async function stageServices(client, periods, onProgress) {
  await stageRows(client, 'periods', PERIOD_COLUMN_TYPES, periods, onProgress);
  await client.query(
    `create temporary table staged_days on commit drop as
     select line, route_id, monitor_id, vehicle, first_date + day_offset as date
     from staged_periods, generate_series(0, coalesce(last_date - first_date, 0)) as day_offset
     where last_date is null or extract(isodow from first_date + day_offset) <= 5;

     create temporary table staged_services on commit drop as
     select distinct on (route_id, date) * from staged_days order by route_id, date, line;

     analyze staged_days, staged_services`,
  );
}

export async function selectEmptyPeriods(client, limit) {
  const { rows } = await client.query(
    'select line from staged_periods except select line from staged_days order by line limit $1',
    [limit],
  );
  return rows;
}

/** Lists the lines that give a route another monitor or vehicle than an earlier line does. */
export async function selectConflictingPeriods(client, limit) {
  const { rows } = await client.query(
    `select distinct on (later.line) later.line, earlier.line as "earlierLine", date,
       case when later.monitor_id <> earlier.monitor_id then 'monitor' else 'vehicle' end as "column"
     from staged_days as later join staged_services as earlier using (route_id, date)
     where (later.monitor_id, later.vehicle) <> (earlier.monitor_id, earlier.vehicle)
     order by later.line, date limit $1`,
    [limit],
  );
  return rows;
}

/** Removes protected services from the staged rows. Returns `{ line, routeName, date, status }`. */
export async function unstageProtectedServices(client) {
  const { rows } = await client.query(
    `with protected as (
       delete from staged_services as staged using services
       where (services.route_id, services.date) = (staged.route_id, staged.date) and ${IS_PROTECTED}
       returning line, services.route_id, services.date, services.status
     )
     select line, routes.name as "routeName", date, status
     from protected join routes on routes.id = route_id
     order by line, date`,
  );
  return rows;
}

/** Lists the lines that would give a disabled monitor a service that it does not have yet. */
export async function selectDisabledAssignments(client, limit) {
  const { rows } = await client.query(
    `select distinct line
     from staged_services
     left join services using (route_id, date, monitor_id)
     join monitors on monitors.id = monitor_id
     where not monitors.active and services.id is null
     order by line limit $1`,
    [limit],
  );
  return rows;
}

export async function saveStagedServices(client) {
  // IS_PROTECTED is tested again, because a phone may have started a service since the last query.
  const updated = await client.query(
    `update services
     set monitor_id = staged.monitor_id, regular_monitor_id = staged.monitor_id,
       vehicle_label = staged.vehicle
     from staged_services as staged
     where (services.route_id, services.date) = (staged.route_id, staged.date)
       and not ${IS_PROTECTED}
       and (services.monitor_id, services.vehicle_label) <> (staged.monitor_id, staged.vehicle)`,
  );
  // At the default cost, each foreign key check scans a table of a few hundred monitors in full.
  await client.query('set local random_page_cost = 1');
  const inserted = await client.query(
    `insert into services (route_id, date, monitor_id, regular_monitor_id, vehicle_label)
     select route_id, date, monitor_id, monitor_id, vehicle from staged_services order by date
     on conflict (route_id, date) do nothing`,
  );
  return { added: inserted.rowCount, changed: updated.rowCount, removed: 0 };
}
