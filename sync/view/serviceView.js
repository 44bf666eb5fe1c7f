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

  const roster = buildRoster(state, rejections).map((entry) => {
    const student = studentsById.get(entry.studentId) ?? null;
    return {
      ...entry,
      student,
      studentName: student ? student.fullName : (entry.rejection?.labels.studentName ?? null),
      isUnsent: unsentStudentIds.has(entry.studentId),
    };
  });

  return {
    ...state.service,
    route,
    currentStop: getCurrentStop(state),
    roster,
    counts: countRoster(roster),
    confirmations: [...state.confirmationsById.values()],
    rejections,
    unsentRecordIds,
    unsentCount: unsentOpsById.size,
  };
}
