import { getCacheRange, isDateInRange } from '../../domain/calendar.js';
import { driverCodeSchema } from '../../domain/requestSchemas.js';
import { parseInput } from './replies.js';
import { getCurrentRoute, sortRows } from './store.js';

function describeRoute({ store, session, today }, routeId) {
  const { version, stops, ...route } = getCurrentRoute(store, routeId);
  const services = [...store.services.values()].filter(
    (service) => service.routeId === routeId && isDateInRange(service.date, getCacheRange(today)),
  );
  return {
    ...route,
    stops: stops.map(({ id, lat, lng, studentIds, ...stop }) => ({
      ...stop,
      studentCount: studentIds.length,
    })),
    services: sortRows(services, 'date').map(({ id, date, status, vehicleLabel, monitorId }) => ({
      id,
      date,
      status,
      vehicleLabel,
      assignedToMe: monitorId === session.monitorId,
    })),
  };
}

export function handleRouteSearch(context) {
  const driverCode = parseInput(driverCodeSchema, context.query.driverCode);
  const routes = sortRows(context.store.routes.values(), 'name')
    .filter((route) => route.driverCode === driverCode)
    .map((route) => describeRoute(context, route.id));
  return { body: { routes } };
}
