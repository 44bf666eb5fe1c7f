import { createHash } from 'node:crypto';

const SERVICE_DEFAULTS = {
  status: 'scheduled',
  startedAt: null,
  endedAt: null,
  currentStopOrder: 0,
  vehicleLabel: '',
  busChecked: false,
};

/** Completes `{ id, routeId, monitorId, date }` with the values of a scheduled service. */
export function applyServiceDefaults(service) {
  return { ...SERVICE_DEFAULTS, ...service };
}

export function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** Returns a copy of `rows` in ascending order of the string properties `keys`. */
export function sortRows(rows, ...keys) {
  return [...rows].sort((left, right) => {
    const key = keys.find((candidate) => left[candidate] !== right[candidate]);
    if (key === undefined) return 0;
    return left[key] < right[key] ? -1 : 1;
  });
}

export function getContentVersion(content) {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 24);
}

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the route as it is now, with its active riders and a version that equal content shares. */
export function getCurrentRoute(store, routeId) {
  const route = cloneJson(store.routes.get(routeId));
  for (const stop of route.stops) {
    stop.studentIds = stop.studentIds.filter((id) => store.students.get(id).active).sort();
  }
  return { ...route, version: getContentVersion(route) };
}

export function getServiceRoute(store, service) {
  return store.routeCopiesByServiceId.get(service.id) ?? getCurrentRoute(store, service.routeId);
}

/** Stores `service`. A completed or cancelled service keeps a copy of its route. */
export function saveService(store, service) {
  store.services.set(service.id, service);
  if (service.status === 'completed' || service.status === 'cancelled') {
    store.routeCopiesByServiceId.set(service.id, getServiceRoute(store, service));
  } else {
    store.routeCopiesByServiceId.delete(service.id);
  }
}

export function listMonitorServices(store, monitorId) {
  const services = [...store.services.values()].filter((row) => row.monitorId === monitorId);
  return sortRows(services, 'date', 'id');
}

export function saveConfirmation(store, confirmation) {
  store.confirmations.set(`${confirmation.serviceId}:${confirmation.id}`, confirmation);
}

export function listConfirmations(store, services) {
  const serviceIds = new Set(services.map((service) => service.id));
  const rows = [...store.confirmations.values()].filter((row) => serviceIds.has(row.serviceId));
  return sortRows(rows, 'serviceId', 'confirmedAt', 'id');
}

/** Creates the fake's tables from a copy of `{ monitors, routes, students, services }`. */
export function createStore(district) {
  const { monitors, routes, students, services } = cloneJson(district);
  const store = {
    monitors: indexById(monitors.map((monitor) => ({ active: true, ...monitor }))),
    routes: indexById(routes),
    students: indexById(students),
    services: new Map(),
    routeCopiesByServiceId: new Map(),
    confirmations: new Map(),
    ledger: [],
    deletionRequests: [],
    sessionsByToken: new Map(),
    failuresByLogin: new Map(),
  };
  for (const service of services) saveService(store, applyServiceDefaults(service));
  return store;
}
