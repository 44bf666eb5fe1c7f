import { STRINGS } from '../constants/strings.js';
import { compareText } from '../domain/schedule.js';
import {
  formatConfirmation,
  formatEntryDetail,
  formatRejection,
  formatStudentName,
  joinDetails,
} from './displayText.js';

function buildConfirmationRow(confirmation, { service, studentsById, timeZone }) {
  const { id, studentId, kind, voided } = confirmation;
  const student = studentsById.get(studentId);
  const activeStatus = kind === 'absent' ? 'absent' : 'confirmed';
  const isUnsent = service.unsentRecordIds.has(id);
  return {
    key: id,
    student,
    title: formatStudentName(student),
    detail: formatConfirmation(confirmation, timeZone),
    status: voided ? 'voided' : activeStatus,
    syncState: isUnsent ? 'unsent' : 'sent',
  };
}

function buildRejectionRow(rejection, { service, studentsById, timeZone }) {
  const { id, type, payload, labels, voided } = rejection;
  const student = studentsById.get(payload.studentId);
  const stopName =
    labels.stopName ?? service?.route.stops.find((stop) => stop.id === payload.stopId)?.name;
  const row = {
    key: id,
    student,
    status: voided ? 'voided' : 'rejected',
    problem: formatRejection(rejection, timeZone),
  };
  if (type !== 'confirm') {
    return {
      ...row,
      title: STRINGS.opType[type] ?? STRINGS.opType.unknown,
      detail: labels.studentName,
    };
  }
  return {
    ...row,
    title: formatStudentName(student, labels.studentName),
    detail: joinDetails(
      STRINGS.confirmationKind[payload.kind],
      STRINGS.confirmationMethod[payload.method],
      stopName,
    ),
  };
}

function buildUnrecordedRow(entry) {
  return {
    key: `student/${entry.studentId}`,
    student: entry.student,
    title: formatStudentName(entry.student),
    detail: formatEntryDetail(entry),
    status: 'unrecorded',
  };
}

function prependHeading(heading, rows) {
  return rows.length > 0 ? [{ key: `heading/${heading}`, heading }, ...rows] : [];
}

/** Lists a service's rejections, confirmations and unrecorded students, each under a heading. */
export function buildRecordRows(record) {
  const { confirmations = [], roster = [] } = record.service ?? {};
  const rejectionRows = record.rejections.map((rejection) => buildRejectionRow(rejection, record));
  const confirmationRows = [...confirmations]
    .sort((left, right) => compareText(left.confirmedAt, right.confirmedAt))
    .map((confirmation) => buildConfirmationRow(confirmation, record));
  const unrecordedRows = roster
    .filter(({ status }) => status === 'pending')
    .map(buildUnrecordedRow);
  return [
    ...prependHeading(STRINGS.history.rejections, rejectionRows),
    ...prependHeading(STRINGS.history.records, confirmationRows),
    ...prependHeading(STRINGS.history.withoutRecord, unrecordedRows),
  ];
}
