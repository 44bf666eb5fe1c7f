import { buildRoster, countRoster } from '../../domain/roster.js';
import { getCurrentStop } from '../../domain/serviceState.js';

/** Builds the immutable object from which screens draw one service. */
export function buildServiceView({ state, route, rejections, unsentOpsById }, studentsById) {
  const unsentRecordIds = new Set();
  const unsentStudentIds = new Set();
  for (const { id, payload } of unsentOpsById.values()) {
    const recordId = payload.confirmationId ?? id;
    unsentRecordIds.add(recordId);
    unsentStudentIds.add(state.confirmationsById.get(recordId)?.studentId);
  }

  const roster = buildRoster(state, rejections).map((entry) => ({
    ...entry,
    student: studentsById.get(entry.studentId) ?? null,
    isUnsent: unsentStudentIds.has(entry.studentId),
  }));

  const currentStop = getCurrentStop(state);
  return {
    ...state.service,
    route,
    currentStop,
    nextStop: route.stops.find((stop) => stop.order === currentStop.order + 1) ?? null,
    roster,
    counts: countRoster(roster),
    confirmations: [...state.confirmationsById.values()],
    rejections,
    unsentRecordIds,
    unsentCount: unsentOpsById.size,
  };
}
