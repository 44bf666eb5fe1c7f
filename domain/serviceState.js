/**
 * Indexes a route, in the shape that `/assignments` returns, for the op rules.
 * The index is never mutated, so services that use the same route version can share it.
 */
export function indexRoute(route) {
  return {
    type: route.type,
    stops: route.stops,
    stopsById: new Map(route.stops.map((stop) => [stop.id, stop])),
    stopsByStudentId: new Map(
      route.stops.flatMap((stop) => stop.studentIds.map((studentId) => [studentId, stop])),
    ),
  };
}

/** Limits `stopOrder` to 1..N, where N is the route's stop count. */
export function clampStopOrder(routeIndex, stopOrder) {
  return Math.max(1, Math.min(stopOrder, routeIndex.stops.length));
}

/** Returns the service's current stop, or null if its route has no stops. */
export function getCurrentStop({ service, routeIndex }) {
  return routeIndex.stops[clampStopOrder(routeIndex, service.currentStopOrder) - 1] ?? null;
}

function putConfirmation(state, confirmation) {
  const { id, studentId, confirmedAt, voided } = confirmation;
  state.confirmationsById.set(id, confirmation);
  if (!voided) {
    state.activeByStudentId.set(studentId, confirmation);
  } else if (state.activeByStudentId.get(studentId)?.id === id) {
    state.activeByStudentId.delete(studentId);
  }
  if (confirmedAt > getLatestRecordTime(state, studentId)) {
    state.latestTimeByStudentId.set(studentId, confirmedAt);
  }
}

/** Returns the latest `confirmedAt` of the student's records, voided ones included, or ''. */
export function getLatestRecordTime(state, studentId) {
  return state.latestTimeByStudentId.get(studentId) ?? '';
}

/**
 * Creates the working state of one service. Instants must be in `Date#toISOString` format, because
 * the rules compare them as strings.
 *
 * To judge ops, `confirmations` may be a subset: those of the students that the ops name, and those
 * whose id is an op's `id` or `confirmationId`.
 */
export function createServiceState(service, routeIndex, confirmations) {
  const state = {
    service,
    routeIndex,
    confirmationsById: new Map(),
    activeByStudentId: new Map(),
    latestTimeByStudentId: new Map(),
  };
  applyEffects(state, { service: null, confirmations });
  return state;
}

/** Updates `state` in place. Service and confirmation objects are replaced, never mutated. */
export function applyEffects(state, effects) {
  state.service = effects.service ?? state.service;
  for (const confirmation of effects.confirmations) {
    putConfirmation(state, confirmation);
  }
}
