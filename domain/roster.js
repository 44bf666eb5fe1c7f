import { getLatestRecordTime } from './serviceState.js';

// A rejected confirm describes a student until it is undone or a later record is accepted.
function indexCurrentRejections(state, rejections) {
  const rejectionsByStudentId = new Map();
  for (const rejection of rejections) {
    const { type, createdAt, payload, voided } = rejection;
    if (type !== 'confirm' || voided || !payload.studentId) continue;
    const latestTime =
      rejectionsByStudentId.get(payload.studentId)?.createdAt ??
      getLatestRecordTime(state, payload.studentId);
    if (createdAt >= latestTime) rejectionsByStudentId.set(payload.studentId, rejection);
  }
  return rejectionsByStudentId;
}

function getEntryStatus(confirmation, rejection) {
  if (confirmation) return confirmation.kind === 'absent' ? 'absent' : 'confirmed';
  return rejection ? 'rejected' : 'pending';
}

/**
 * Lists a service's students: the route's active riders in stop order, then every other student
 * with a record.
 *
 * @param rejections The service's rejected ops: `{ type, createdAt, payload, reason, voided }`.
 * @returns Entries `{ studentId, assignedStop, status, confirmation, rejection }`. `status` is
 *   `pending`, `confirmed`, `absent` or `rejected`; the three objects may be null.
 */
export function buildRoster(state, rejections) {
  const { stopsByStudentId } = state.routeIndex;
  const rejectionsByStudentId = indexCurrentRejections(state, rejections);
  const studentIds = new Set([
    ...stopsByStudentId.keys(),
    ...state.latestTimeByStudentId.keys(),
    ...rejectionsByStudentId.keys(),
  ]);
  return [...studentIds].map((studentId) => {
    const confirmation = state.activeByStudentId.get(studentId) ?? null;
    const rejection = rejectionsByStudentId.get(studentId) ?? null;
    return {
      studentId,
      assignedStop: stopsByStudentId.get(studentId) ?? null,
      status: getEntryStatus(confirmation, rejection),
      confirmation,
      rejection,
    };
  });
}

/** Counts roster entries by status. `total` omits a non-rider whose record was rejected. */
export function countRoster(entries) {
  const counts = { confirmed: 0, absent: 0, pending: 0, rejected: 0, total: 0 };
  for (const { status, assignedStop } of entries) {
    counts[status] += 1;
    if (assignedStop || status !== 'rejected') counts.total += 1;
  }
  return counts;
}

/** Returns the entries assigned to `stop`, then those recorded there from another stop. */
export function listStopEntries(entries, stop) {
  if (!stop) return [];
  const isAssigned = (entry) => entry.assignedStop?.id === stop.id;
  const isRecordedHere = ({ confirmation, rejection }) =>
    (confirmation ?? rejection?.payload)?.stopId === stop.id;
  return [
    ...entries.filter(isAssigned),
    ...entries.filter((entry) => !isAssigned(entry) && isRecordedHere(entry)),
  ];
}
