import { formatInstant, formatLastSync } from './dates.js';
import { describeRecord, describeState, getMonitorName, getStudentName } from './recordText.js';

export const REPORT_COLUMNS = [
  'date',
  'route',
  'type',
  'student_id',
  'student_name',
  'assigned_stop',
  'state',
  'recorded_as',
  'recorded_at',
  'recorded_stop',
  'method',
  'recorded_by',
  'rejection_reason',
  'other_records',
  'service_status',
  'started_at',
  'ended_at',
  'bus_checked',
  'vehicle',
  'monitor',
  'monitor_last_sync',
];

function describeBusCheck({ status, busChecked }) {
  if (status !== 'completed') return '';
  return busChecked ? 'yes' : 'no';
}

function buildServiceCells(service, timeZone) {
  return {
    date: service.date,
    route: service.routeName,
    type: service.routeType,
    service_status: service.status,
    started_at: formatInstant(service.startedAt, timeZone),
    ended_at: formatInstant(service.endedAt, timeZone),
    bus_checked: describeBusCheck(service),
    vehicle: service.vehicleLabel,
    monitor: getMonitorName(service.monitor),
    monitor_last_sync: formatLastSync(service.monitor, timeZone),
  };
}

function buildRecordCells(record, timeZone) {
  return {
    recorded_as: record.kind,
    recorded_at: formatInstant(record.recordedAt, timeZone),
    recorded_stop: record.stopName,
    method: record.method,
    recorded_by: getMonitorName(record.monitor),
    rejection_reason: record.reason,
  };
}

function buildEntryCells(entry, timeZone) {
  const otherRecords = entry.records.filter((record) => record !== entry.currentRecord);
  return {
    student_id: entry.studentId,
    student_name: getStudentName(entry.student),
    assigned_stop: entry.assignedStop?.name,
    state: describeState(entry),
    other_records: otherRecords.map((record) => describeRecord(record, timeZone)).join(' | '),
    ...(entry.currentRecord && buildRecordCells(entry.currentRecord, timeZone)),
  };
}

/** Returns one row for each student of a roster, or one for the service if it has no students. */
export function buildReportRows({ service, entries }, { date, timeZone }) {
  const serviceCells = service
    ? buildServiceCells(service, timeZone)
    : { date, route: '(unknown service)' };
  if (entries.length === 0) return [serviceCells];
  return entries.map((entry) => ({ ...serviceCells, ...buildEntryCells(entry, timeZone) }));
}
