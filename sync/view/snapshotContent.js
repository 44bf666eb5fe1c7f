// A snapshot's content is `{ assignments, retained }`: the server's reply, and the services that
// the reply no longer lists but that still have unsent ops.

export const EMPTY_COLLECTIONS = { services: [], routes: [], students: [], confirmations: [] };

/** Returns the collections of both halves. Where ids repeat, the server's reply comes last. */
export function mergeCollections({ assignments, retained }) {
  const entries = Object.keys(EMPTY_COLLECTIONS).map((name) => [
    name,
    [...retained[name], ...assignments[name]],
  ]);
  return Object.fromEntries(entries);
}

function pickLastByKey(items, keyName, keys) {
  const itemsByKey = new Map(items.map((item) => [item[keyName], item]));
  return [...new Set(keys)].map((key) => itemsByKey.get(key)).filter(Boolean);
}

/** Returns the services of `previousContent` that `assignments` does not list. */
export function listDroppedServices(previousContent, assignments) {
  const listedIds = new Set(assignments.services.map((service) => service.id));
  return mergeCollections(previousContent).services.filter((service) => !listedIds.has(service.id));
}

/** Returns `services` together with the routes, students and confirmations that they use. */
export function extractCollections(content, services) {
  const source = mergeCollections(content);
  const serviceIds = new Set(services.map((service) => service.id));
  const routeVersions = services.map((service) => service.routeVersion);
  const routes = pickLastByKey(source.routes, 'version', routeVersions);
  const confirmations = source.confirmations.filter(({ serviceId }) => serviceIds.has(serviceId));
  const students = pickLastByKey(source.students, 'id', [
    ...routes.flatMap((route) => route.stops.flatMap((stop) => stop.studentIds)),
    ...confirmations.map((confirmation) => confirmation.studentId),
  ]);
  return { services, routes, students, confirmations };
}
