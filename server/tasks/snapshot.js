import { isDateInRange } from '../../domain/calendar.js';
import { listConfirmations, listServices, listStudents } from '../sql/assignments.js';
import { readSummaries } from '../sql/assignmentSummaries.js';

export function isRangeWithin(innerRange, outerRange) {
  return isDateInRange(innerRange.from, outerRange) && isDateInRange(innerRange.to, outerRange);
}

async function readServices(client, routeCache, scope) {
  const serviceRows = await listServices(client, scope);
  const serviceRoutes = await routeCache.loadRoutes(client, serviceRows);
  const services = serviceRows.map(({ routeRevision, ...service }, index) => ({
    ...service,
    routeVersion: serviceRoutes[index].version,
  }));
  const routes = [...new Map(serviceRoutes.map((route) => [route.version, route])).values()];
  const serviceIds = services.map((service) => service.id);
  const confirmations = await listConfirmations(client, serviceIds);
  const studentIds = new Set([
    ...routes.flatMap((route) => route.stops).flatMap((stop) => stop.studentIds),
    ...confirmations.map((confirmation) => confirmation.studentId),
  ]);
  return { services, routes, confirmations, studentIds };
}

/**
 * Reads the content of an `/assignments` reply. `client` must be in a snapshot transaction.
 * Returns `{ snapshot, fingerprint, studentIds }`.
 */
export async function readSnapshot(client, routeCache, { scope, contactRange }) {
  const listed = await readServices(client, routeCache, scope);
  const contactable = isRangeWithin(scope, contactRange)
    ? listed
    : await readServices(client, routeCache, { monitorId: scope.monitorId, ...contactRange });

  const studentIds = [...listed.studentIds];
  const students = (await listStudents(client, studentIds)).map((student) =>
    contactable.studentIds.has(student.id)
      ? student
      : { ...student, qrToken: null, guardians: null },
  );
  const [summary] = await readSummaries(client, [{ ...scope, studentIds }]);
  const { earliestDate, rejections, fingerprint } = summary;

  const { services, routes, confirmations } = listed;
  const snapshot = { earliestDate, services, routes, students, confirmations, rejections };
  return { snapshot, fingerprint, studentIds };
}
