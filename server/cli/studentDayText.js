import { formatInstant, formatLastSync } from './dates.js';
import { describeRecord, getMonitorName, getStudentName } from './recordText.js';

function joinParts(parts) {
  return parts.filter(Boolean).join(', ');
}

function describeService(service, { date, timeZone }) {
  const details = joinParts([
    service.status.replace('_', ' '),
    service.date !== date && `planned for ${service.date}`,
    service.startedAt && `started ${formatInstant(service.startedAt, timeZone)}`,
    service.endedAt && `ended ${formatInstant(service.endedAt, timeZone)}`,
    service.status === 'completed' && (service.busChecked ? 'bus walked' : 'no bus walk recorded'),
  ]);
  return `${service.routeName} (${joinParts([service.routeType, service.vehicleLabel])}): ${details}`;
}

function describeMonitor(label, monitor, timeZone) {
  const contact = joinParts([getMonitorName(monitor), monitor.phone]);
  return `${label}: ${contact}. Phone last synced: ${formatLastSync(monitor, timeZone)}.`;
}

function describeMissingRecord({ status }) {
  return status === 'completed'
    ? 'Not recorded: the service ended without a record for this student.'
    : 'No record yet. This does not mean "not on the bus": the phone may be offline.';
}

function describeRide({ service, entry }, day) {
  const { timeZone } = day;
  const details = [
    entry.status === 'pending' && service && describeMissingRecord(service),
    ...entry.records.map((record) => `Record: ${describeRecord(record, timeZone)}.`),
    service && describeMonitor('Monitor', service.monitor, timeZone),
    service?.replacedMonitor &&
      describeMonitor('Substituting for', service.replacedMonitor, timeZone),
  ];
  return [
    `  ${service ? describeService(service, day) : '(unknown service)'}`,
    ...details.filter(Boolean).map((text) => `    ${text}`),
  ];
}

/** Returns the lines that `student find` prints for one student. */
export function describeStudentDay(student, day) {
  const heading = joinParts([
    `${getStudentName(student)} (${student.id})`,
    student.grade && `grade ${student.grade}`,
    student.schoolName,
    !student.active && 'deactivated',
  ]);
  if (student.rides.length === 0) return [heading, `  Not on any service on ${day.date}.`];
  return [heading, ...student.rides.flatMap((ride) => describeRide(ride, day))];
}
