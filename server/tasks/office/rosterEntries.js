import { buildRoster } from '../../../domain/roster.js';
import {
  createServiceState,
  getLatestRecordTime,
  indexRoute,
} from '../../../domain/serviceState.js';
import { groupRows } from '../import/rowGroups.js';

function buildAcceptedRecord(confirmation, state) {
  const { studentId, kind, method, stopName, confirmedAt, voided } = confirmation;
  const isReplaced = confirmedAt < getLatestRecordTime(state, studentId);
  return { studentId, kind, method, stopName, recordedAt: confirmedAt, voided, isReplaced };
}

function buildRejectedRecord({ payload, createdAt, reason, voided }, state) {
  const { studentId, kind, method, stopId } = payload;
  const stopName = state.routeIndex.stopsById.get(stopId)?.name;
  return { studentId, kind, method, stopName, recordedAt: createdAt, voided, reason };
}

/**
 * Extends the roster that a phone shows with every record, undone and rejected ones included.
 *
 * @returns Entries `{ studentId, assignedStop, status, currentRecord, records }`. `records` is
 *   newest first, and `currentRecord` is the one that gives the entry its status, if any.
 */
export function buildEntries({ service, route, confirmations, rejections }, monitorsById) {
  const state = createServiceState(service, indexRoute(route), confirmations);
  const recordsByRow = new Map([
    ...confirmations.map((row) => [row, buildAcceptedRecord(row, state)]),
    ...rejections.map((row) => [row, buildRejectedRecord(row, state)]),
  ]);
  for (const [row, record] of recordsByRow) record.monitor = monitorsById.get(row.monitorId);

  const records = [...recordsByRow.values()].sort(
    (first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
  );
  const recordsByStudentId = groupRows(records, (record) => record.studentId);
  const entries = buildRoster(state, rejections).map((entry) => ({
    studentId: entry.studentId,
    assignedStop: entry.assignedStop,
    status: entry.status,
    currentRecord: recordsByRow.get(entry.confirmation ?? entry.rejection),
    records: recordsByStudentId.get(entry.studentId) ?? [],
  }));

  // The roster omits a rejected record that names no student, or a non-rider and was undone.
  const listedIds = new Set(entries.map((entry) => entry.studentId));
  const unlistedEntries = records
    .filter((record) => !listedIds.has(record.studentId))
    .map((record) => ({
      studentId: record.studentId,
      assignedStop: null,
      status: record.voided ? 'pending' : 'rejected',
      currentRecord: record.voided ? undefined : record,
      records: [record],
    }));
  return [...entries, ...unlistedEntries];
}
