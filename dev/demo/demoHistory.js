import { selectServicesWithRoutes } from '../../server/sql/office/dayRecords.js';
import { createApiTasks } from '../../server/tasks/apiTasks.js';
import { DEMO_ROUTE_NAMES } from './demoMonitors.js';
import { buildServiceOps } from './serviceOps.js';

/** Runs each scheduled service from Start to End, through the task behind `POST /ops`. */
export async function runServices(pool, serviceIds, { timeZone, nowMs }) {
  const { submitOps } = createApiTasks({ pool, timeZone, now: () => nowMs });
  const services = await selectServicesWithRoutes(pool, serviceIds);
  for (const service of services.filter(({ route }) => route.stops.length > 0)) {
    const session = { monitorId: service.monitorId, deviceId: 'demo-phone' };
    await submitOps(session, buildServiceOps(service, timeZone));
  }
}

/** Completes the demo routes' services that are still scheduled for days before `today`. */
export async function recordDemoHistory(pool, { today, timeZone, nowMs }) {
  // The server would reject every op of a monitor who has left a service in progress.
  const { rows } = await pool.query(
    `select services.id from services join routes on routes.id = route_id
     where name = any($1) and date < $2 and status = 'scheduled'
       and monitor_id not in (select monitor_id from services where status = 'in_progress')
     order by date`,
    [DEMO_ROUTE_NAMES, today],
  );
  const serviceIds = rows.map((row) => row.id);
  await runServices(pool, serviceIds, { timeZone, nowMs });
}
