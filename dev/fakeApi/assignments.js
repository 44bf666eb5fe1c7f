import { getContactRange, getLocalDate, isDateInRange } from '../../domain/calendar.js';
import { dateRangeSchema } from '../../domain/requestSchemas.js';
import { parseInput } from './replies.js';
import {
  getContentVersion,
  getServiceRoute,
  listConfirmations,
  listMonitorServices,
  sortRows,
} from './store.js';

function filterServices(services, range) {
  return services.filter(
    ({ date, status }) => isDateInRange(date, range) || status === 'in_progress',
  );
}

function collectStudentIds(store, services) {
  const stops = services.flatMap((service) => getServiceRoute(store, service).stops);
  return new Set([
    ...stops.flatMap((stop) => stop.studentIds),
    ...listConfirmations(store, services).map(({ studentId }) => studentId),
  ]);
}

function listStudents(store, services, contactServices) {
  const contactIds = collectStudentIds(store, contactServices);
  return [...collectStudentIds(store, services)].sort().map((id) => {
    const student = store.students.get(id);
    return contactIds.has(id) ? student : { ...student, qrToken: null, guardians: null };
  });
}

function listRejections({ store, session, timeZone }, range, services) {
  const entries = store.ledger.filter(({ monitorId }) => monitorId === session.monitorId);
  const voidedIds = new Set(entries.map(({ payload }) => payload.confirmationId));
  const isListed = ({ createdAt, payload }) =>
    services.some(({ id }) => id === payload.serviceId) ||
    isDateInRange(getLocalDate(createdAt, timeZone), range);
  const rejections = entries
    .filter((entry) => entry.reason && isListed(entry))
    .map(({ monitorId, deviceId, receivedAt, ...op }) => ({ ...op, voided: voidedIds.has(op.id) }));
  return sortRows(rejections, 'createdAt', 'id');
}

export function handleAssignments(context) {
  const { store, session, query, today, timeZone, serverTime } = context;
  const range = parseInput(dateRangeSchema, query);
  const ownServices = listMonitorServices(store, session.monitorId);
  const services = filterServices(ownServices, range);
  const routes = services.map((service) => getServiceRoute(store, service));

  const snapshot = {
    timeZone,
    earliestDate: ownServices[0]?.date ?? null,
    services: services.map((row, index) => ({ ...row, routeVersion: routes[index].version })),
    routes: [...new Map(routes.map((route) => [route.version, route])).values()],
    students: listStudents(store, services, filterServices(ownServices, getContactRange(today))),
    confirmations: listConfirmations(store, services),
    rejections: listRejections(context, range, services),
  };
  const etag = `W/"${getContentVersion(snapshot)}"`;
  const headers = { etag, 'x-server-time': serverTime };
  if (context.headers.get('if-none-match') === etag) return { status: 304, headers };
  return { headers, body: { serverTime, ...snapshot } };
}
