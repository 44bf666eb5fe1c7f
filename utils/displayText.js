import { STRINGS } from '../constants/strings.js';
import { getLocalTime } from '../domain/calendar.js';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "Grade 3", or null if the student or the grade is unknown. */
export function formatGrade(student) {
  return student?.grade ? STRINGS.common.grade(student.grade) : null;
}

/** Names `student`. `fallbackName` applies if the student is no longer in the downloaded data. */
export function formatStudentName(student, fallbackName) {
  if (student) return student.fullName ?? STRINGS.common.erasedStudent;
  return fallbackName ?? STRINGS.common.unknownStudent;
}

/** Names the student of a roster entry. */
export function formatEntryName({ student, rejection }) {
  return formatStudentName(student, rejection?.labels.studentName);
}

/** Explains a rejection reason, including one that only a newer server knows. */
export function formatRejectionReason(reason) {
  return STRINGS.rejectionReason[reason] ?? STRINGS.rejection.otherReason;
}

/** Formats a rejection as "Recorded 07:42, not accepted." followed by the reason. */
export function formatRejection({ createdAt, reason }, timeZone) {
  const recordedAt = STRINGS.rejection.recordedAt(getLocalTime(createdAt, timeZone));
  return `${recordedAt}. ${formatRejectionReason(reason)}`;
}

/** Names a service by its route, or by the labels of its `rejections` if it is not downloaded. */
export function formatRouteName(service, rejections) {
  const labeledRejection = rejections.find(({ labels }) => labels.routeName);
  return service?.route.name ?? labeledRejection?.labels.routeName ?? STRINGS.common.unknownRoute;
}

/** Returns the grade and stop that tell two students of one name apart. */
export function formatEntryDetail({ student, assignedStop }) {
  return joinDetails(formatGrade(student), assignedStop?.name ?? STRINGS.run.notOnRoute);
}

/** Formats a confirmation as "Boarded 07:42 · Scan · Elm St". */
export function formatConfirmation({ kind, confirmedAt, method, stopName }, timeZone) {
  return joinDetails(
    `${STRINGS.confirmationKind[kind]} ${getLocalTime(confirmedAt, timeZone)}`,
    STRINGS.confirmationMethod[method],
    stopName ?? STRINGS.common.removedStop,
  );
}

/** Returns "Stop 2 of 5", or null for a route without stops. */
export function formatStopPosition({ currentStop, route }) {
  return currentStop && STRINGS.run.stopPosition(currentStop.order, route.stops.length);
}

/** Maps `pending` to `unrecorded` unless `service` is in progress. */
export function getDisplayStatus(studentStatus, service) {
  return studentStatus === 'pending' && service.status !== 'in_progress'
    ? 'unrecorded'
    : studentStatus;
}
