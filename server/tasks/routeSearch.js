import { getCacheRange, getLocalDate } from '../../domain/calendar.js';
import { listRoutesByDriverCode } from '../sql/routeSearch.js';

function summarizeStop({ order, name, scheduledTime, studentIds }) {
  return { order, name, scheduledTime, studentCount: studentIds.length };
}

export function createRouteSearchTasks({ pool, timeZone, now }) {
  /** Lists the routes of the upper-case `driverCode`, without students or coordinates. */
  async function searchRoutes(monitorId, driverCode) {
    const range = getCacheRange(getLocalDate(now(), timeZone));
    const rows = await listRoutesByDriverCode(pool, { driverCode, monitorId, range });
    return rows.map(({ route, services }) => ({
      ...route,
      stops: route.stops.map(summarizeStop),
      services,
    }));
  }

  return { searchRoutes };
}
