import { randomUUID } from 'node:crypto';
import { driverCodeSchema } from '../../../domain/requestSchemas.js';
import { saveDrivers, saveRoutes, saveStops, selectStops } from '../../sql/office/routes.js';
import {
  createCoordinateSchema,
  nameSchema,
  routeTypeSchema,
  stopOrderSchema,
  timeSchema,
} from './cellSchemas.js';
import { getNameKey } from './cellText.js';
import { quoteValue } from './faultList.js';
import { loadRoutesByKey } from './routeLookup.js';
import { groupRows, mergeRows } from './rowGroups.js';
import { matchStops } from './stopMatching.js';

export function getRoutesFormat() {
  const schemas = {
    route: nameSchema,
    type: routeTypeSchema,
    school: nameSchema,
    driver_code: driverCodeSchema,
    driver_name: nameSchema,
    stop_order: stopOrderSchema,
    stop_name: nameSchema,
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
    time: timeSchema,
  };
  return { schemas };
}

function buildDrivers(rows, faults) {
  return [...groupRows(rows, (row) => row.driver_code)].map(([code, driverRows]) => {
    const driver = mergeRows(driverRows, ['driver_name'], `driver ${code}`, faults);
    return { code, full_name: driver.driver_name };
  });
}

function buildRoute(id, rows, faults) {
  const name = rows[0].route;
  const subject = `route ${quoteValue(name)}`;
  const { line, type, school, driver_code } = mergeRows(
    rows,
    ['type', 'school', 'driver_code'],
    subject,
    faults,
  );
  const stops = [...groupRows(rows, (row) => row.stop_order)].map(([stop_order, stopRows]) => {
    const { stop_name, lat, lng, time } = mergeRows(
      stopRows,
      ['stop_name', 'lat', 'lng', 'time'],
      `stop ${stop_order} of ${subject}`,
      faults,
    );
    return { route_id: id, stop_order, name: stop_name, lat, lng, scheduled_time: time };
  });
  stops.sort((first, second) => first.stop_order - second.stop_order);
  return { id, line, name, type, school_name: school, driver_code, stops };
}

function planStops(route, storedStops, faults) {
  const { storedStopsByFileStop, removedStops } = matchStops(storedStops, route.stops);
  for (const stop of removedStops.filter(({ hasRiders }) => hasRiders)) {
    faults.add(
      route.line,
      'stop_name',
      `route ${quoteValue(route.name)} no longer lists the stop ${quoteValue(stop.name)}, which ` +
        'still has riders. Import a riders file that moves them first, or keep the stop.',
    );
  }
  const stops = route.stops.map((stop) => ({
    ...stop,
    id: storedStopsByFileStop.get(stop)?.id ?? randomUUID(),
  }));
  return { stops, removedStopIds: removedStops.map((stop) => stop.id) };
}

/** Saves the drivers and routes in `rows`, and replaces the stops of those routes. */
export async function importRoutes(client, rows, { faults, onProgress }) {
  const storedRoutesByKey = await loadRoutesByKey(client);
  const drivers = buildDrivers(rows, faults);
  const routes = [...groupRows(rows, (row) => getNameKey(row.route))].map(([key, routeRows]) =>
    buildRoute(storedRoutesByKey.get(key)?.id ?? randomUUID(), routeRows, faults),
  );
  // Past this point, a row that was omitted as invalid would count as a removed stop.
  faults.throwIfAny();

  const routeIds = routes.map((route) => route.id);
  const stopsByRouteId = groupRows(await selectStops(client, routeIds), (stop) => stop.route_id);
  const plans = routes.map((route) => planStops(route, stopsByRouteId.get(route.id) ?? [], faults));
  faults.throwIfAny();

  const stops = plans.flatMap((plan) => plan.stops);
  const removedStopIds = plans.flatMap((plan) => plan.removedStopIds);
  const counts = {
    drivers: await saveDrivers(client, drivers, onProgress),
    routes: await saveRoutes(client, routes, onProgress),
    stops: await saveStops(client, stops, removedStopIds, onProgress),
  };
  return { counts, skipped: [] };
}
