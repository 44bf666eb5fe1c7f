import { selectRoutes } from '../../sql/office/routes.js';
import { getNameKey } from './cellText.js';
import { quoteValue } from './faultList.js';
import { groupRows } from './rowGroups.js';

/** Returns a Map from `getNameKey(name)` to `{ id, name }` for every stored route. */
export async function loadRoutesByKey(client) {
  const routes = await selectRoutes(client);
  return new Map(routes.map((route) => [getNameKey(route.name), route]));
}

/** Sets `route_id` on each row from its `route` column. Returns the rows whose route exists. */
export async function resolveRouteIds(client, rows, faults) {
  const routesByKey = await loadRoutesByKey(client);
  for (const [routeName, routeRows] of groupRows(rows, (row) => row.route)) {
    const route = routesByKey.get(getNameKey(routeName));
    for (const row of routeRows) row.route_id = route?.id;
    if (route) continue;
    faults.add(
      routeRows[0].line,
      'route',
      `there is no route ${quoteValue(routeName)}. Correct the name, or import the route first.`,
    );
  }
  return rows.filter((row) => row.route_id);
}
