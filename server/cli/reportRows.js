import { formatInstant, formatLastSync } from './dates.js';
import { describeRecord, describeState, getMonitorName, getStudentName } from './recordText.js';

function describeBusCheck({ status, busChecked }) {
  if (status !== 'completed') return '';
  return busChecked ? 'yes' : 'no';
}

function describeOtherRecords({ records, currentRecord }, timeZone) {
  const otherRecords = records.filter((record) => record !== currentRecord);
  return otherRecords.map((record) => describeRecord(record, timeZone)).join(' | ');
}

// `service` is null for records that name no existing service; `record` is undefined if none counts.
const CELL_GETTERS = {
  date: ({ service, date }) => service?.date ?? date,
  route: ({ service }) => service?.routeName ?? '(unknown service)',
  type: ({ service }) => service?.routeType,
  student_id: ({ entry }) => entry?.studentId,
  student_name: ({ entry }) => entry && getStudentName(entry.student),
  assigned_stop: ({ entry }) => entry?.assignedStop?.name,
  state: ({ entry }) => entry && describeState(entry),
  recorded_as: ({ record }) => record?.kind,
  recorded_at: ({ record, timeZone }) => formatInstant(record?.recordedAt, timeZone),
  recorded_stop: ({ record }) => record?.stopName,
  method: ({ record }) => record?.method,
  recorded_by: ({ record }) => record && getMonitorName(record.monitor),
  rejection_reason: ({ record }) => record?.reason,
  other_records: ({ entry, timeZone }) => entry && describeOtherRecords(entry, timeZone),
  service_status: ({ service }) => service?.status,
  started_at: ({ service, timeZone }) => formatInstant(service?.startedAt, timeZone),
  ended_at: ({ service, timeZone }) => formatInstant(service?.endedAt, timeZone),
  bus_checked: ({ service }) => service && describeBusCheck(service),
  vehicle: ({ service }) => service?.vehicleLabel,
  monitor: ({ service }) => service && getMonitorName(service.monitor),
  monitor_last_sync: ({ service, timeZone }) =>
    service && formatLastSync(service.monitor, timeZone),
};

export const REPORT_COLUMNS = Object.keys(CELL_GETTERS);

/** Returns one row for each student of a roster, or one for the service if it has no students. */
export function buildReportRows({ service, entries }, { date, timeZone }) {
  const getters = Object.values(CELL_GETTERS);
  function buildRow(entry) {
    const source = { service, entry, record: entry?.currentRecord, date, timeZone };
    return getters.map((getCell) => getCell(source));
  }
  return entries.length === 0 ? [buildRow(null)] : entries.map(buildRow);
}
