import { defineStatement } from './statement.js';

const selectRoutesByDriverCode = defineStatement(
  'select_routes_by_driver_code',
  `select build_route_content(routes.id) as route,
     array(
       select json_build_object('id', id, 'date', date, 'status', status,
         'vehicleLabel', vehicle_label, 'assignedToMe', monitor_id = $2)
       from services where route_id = routes.id and date between $3 and $4
       order by date) as services
   from routes join drivers on drivers.id = driver_id
   where drivers.code = $1
   order by routes.name`,
);

/** Returns `{ route, services }` for each route of the driver, with its services in `range`. */
export function listRoutesByDriverCode(pool, { driverCode, monitorId, range }) {
  return selectRoutesByDriverCode(pool, [driverCode, monitorId, range.from, range.to]);
}
