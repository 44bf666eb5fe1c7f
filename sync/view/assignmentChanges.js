function indexServicesOfDate({ services, routes }, date) {
  const namesByVersion = new Map(routes.map((route) => [route.version, route.name]));
  return new Map(
    services
      .filter((service) => service.date === date)
      .map(({ id, status, routeVersion }) => [
        id,
        { isCancelled: status === 'cancelled', routeName: namesByVersion.get(routeVersion) },
      ]),
  );
}

function classifyChange(previous, current) {
  const wasDue = previous && !previous.isCancelled;
  if (!current) return wasDue ? 'reassigned' : null;
  if (current.isCancelled) return wasDue ? 'cancelled' : null;
  return wasDue ? null : 'added';
}

/**
 * Compares the services of `date` in two `/assignments` replies.
 * Returns `{ kind, routeName }` objects, where `kind` is `added`, `cancelled` or `reassigned`.
 */
export function listAssignmentChanges(previousAssignments, assignments, date) {
  const previousById = indexServicesOfDate(previousAssignments, date);
  const currentById = indexServicesOfDate(assignments, date);
  return [...new Map([...previousById, ...currentById])]
    .map(([id, { routeName }]) => ({
      kind: classifyChange(previousById.get(id), currentById.get(id)),
      routeName,
    }))
    .filter((change) => change.kind);
}
