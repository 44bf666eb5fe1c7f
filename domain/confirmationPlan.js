import { getPresentKind } from './opVerdict.js';
import { getCurrentStop } from './serviceState.js';

/**
 * Decides what a scan or a manual action on `student` records.
 *
 * @param student The student whose `qrToken` equals the scanned code, or undefined if none does.
 * @returns `{ outcome }` with `unknown_code`, `student_inactive`, `student_not_on_service` or
 *   `already_recorded` if nothing is to be recorded. Otherwise `{ outcome: 'recorded', payload,
 *   assignedStopName }`, where `payload` belongs to a confirm op and `assignedStopName` is null
 *   unless the student is recorded at another stop than the assigned one.
 */
export function planConfirmation(state, student, { method, isAbsent = false }) {
  if (!student) return { outcome: 'unknown_code' };
  if (!student.active) return { outcome: 'student_inactive' };

  const assignedStop = state.routeIndex.stopsByStudentId.get(student.id);
  if (!assignedStop) return { outcome: 'student_not_on_service' };

  const kind = isAbsent ? 'absent' : getPresentKind(state.routeIndex.type);
  if (state.activeByStudentId.get(student.id)?.kind === kind)
    return { outcome: 'already_recorded' };

  const stop = isAbsent ? assignedStop : getCurrentStop(state);
  return {
    outcome: 'recorded',
    payload: { serviceId: state.service.id, studentId: student.id, stopId: stop.id, kind, method },
    assignedStopName: stop.id === assignedStop.id ? null : assignedStop.name,
  };
}
