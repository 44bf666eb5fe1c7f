import { formatInstant } from './dates.js';

const REASON_TEXTS = {
  invalid: 'the record was incomplete or did not fit the route',
  not_assigned: 'the service was not assigned to that monitor',
  service_cancelled: 'the service was cancelled',
  service_not_started: 'the service had not started',
  service_completed: 'the service had ended',
  another_in_progress: 'the monitor had another service running',
  student_not_on_service: 'the student was not on the list',
};

const METHOD_TEXTS = { scan: 'scanned', manual: 'entered' };

export function getMonitorName(monitor) {
  return monitor.fullName ?? '(deleted monitor)';
}

/** `student` is undefined if a rejected record names an id that no student has. */
export function getStudentName(student) {
  return student ? (student.fullName ?? '(erased)') : '(unknown student)';
}

/** Returns `boarded`, `dropped`, `absent`, `not accepted` or `not recorded` for a roster entry. */
export function describeState({ status, currentRecord }) {
  if (status === 'pending') return 'not recorded';
  return status === 'rejected' ? 'not accepted' : currentRecord.kind;
}

/** Describes one record in a phrase. A malformed record may lack its kind, method and stop. */
export function describeRecord(record, timeZone) {
  const { kind, method, recordedAt, stopName, monitor, reason, voided, isReplaced } = record;
  const parts = [
    `${kind ?? 'recorded'} ${formatInstant(recordedAt, timeZone)}`,
    stopName && `at ${stopName}`,
    `${METHOD_TEXTS[method] ?? 'sent'} by ${getMonitorName(monitor)}`,
    reason && `NOT ACCEPTED because ${REASON_TEXTS[reason]}`,
    voided && (isReplaced ? 'REPLACED by a later record' : 'UNDONE'),
  ];
  return parts.filter(Boolean).join(', ');
}
