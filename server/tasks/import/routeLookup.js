import { selectRoutes } from '../../sql/office/routes.js';
import { getNameKey } from './cellText.js';
import { quoteValue } from './faultList.js';

/** Returns a Map from `getNameKey(name)` to `{ id, name }` for every stored route. */
export async function loadRoutesByKey(client) {
  const routes = await selectRoutes(client);
  return new Map(routes.map((route) => [getNameKey(route.name), route]));
}

/** Sets `route_id` on each row from its `route` column. Returns the rows whose route exists. */
export async function resolveRouteIds(client, rows, faults) {
  const routesByKey = await loadRoutesByKey(client);
  const unknownNames = new Set();
  for (const row of rows) {
    row.route_id = routesByKey.get(getNameKey(row.route))?.id;
    if (row.route_id || unknownNames.has(row.route)) continue;
    unknownNames.add(row.route);
    faults.add(
      row.line,
      'route',
      `there is no route ${quoteValue(row.route)}. Correct the name, or import the route first.`,
    );
  }
  return rows.filter((row) => row.route_id);
}
