import { computeEffects, NO_EFFECTS } from './opEffects.js';

export const REJECTION_REASONS = [
  'invalid',
  'not_assigned',
  'service_cancelled',
  'service_not_started',
  'service_completed',
  'another_in_progress',
  'student_not_on_service',
];

/** Returns the confirmation kind that records a present student on a route of `routeType`. */
export function getPresentKind(routeType) {
  return routeType === 'pickup' ? 'boarded' : 'dropped';
}

function checkStarted(service) {
  if (service.status === 'cancelled') return 'service_cancelled';
  if (service.status === 'scheduled') return 'service_not_started';
  return null;
}

// The status is judged at `createdAt`, because another phone's End may arrive first.
function checkInProgressAt(service, createdAt) {
  if (service.status === 'completed' && createdAt > service.endedAt) return 'service_completed';
  return checkStarted(service);
}

function checkStart({ service, routeIndex }, activeServiceId) {
  if (service.status === 'cancelled') return 'service_cancelled';
  if (service.status !== 'scheduled') return null;
  if (routeIndex.stops.length === 0) return 'invalid';
  return activeServiceId ? 'another_in_progress' : null;
}

function checkConfirm({ service, routeIndex, confirmationsById }, { id, createdAt, payload }) {
  const isKindValid = payload.kind === 'absent' || payload.kind === getPresentKind(routeIndex.type);
  // The ledger answers a monitor's own retries, so a known id here belongs to another monitor.
  if (!isKindValid || confirmationsById.has(id)) return 'invalid';
  const statusReason = checkInProgressAt(service, createdAt);
  if (statusReason) return statusReason;
  return routeIndex.stopsByStudentId.has(payload.studentId) ? null : 'student_not_on_service';
}

function checkVoid({ service, confirmationsById }, { createdAt, payload }) {
  const confirmation = confirmationsById.get(payload.confirmationId);
  if (!confirmation || confirmation.voided) return null;
  return checkInProgressAt(service, createdAt);
}

function findRejectionReason(state, op, { monitorId, activeServiceId }) {
  if (!state || state.service.monitorId !== monitorId) return 'not_assigned';
  if (op.type === 'start_service') return checkStart(state, activeServiceId);
  if (op.type === 'confirm') return checkConfirm(state, op);
  if (op.type === 'void') return checkVoid(state, op);
  return checkStarted(state.service);
}

/**
 * Decides what a well-formed `op` does to a service, without changing `state`.
 *
 * @param state The service's state, or undefined if the service does not exist.
 * @param actor `{ monitorId, deviceId, activeServiceId }`; the last is the monitor's service in
 *   progress, or null.
 * @returns `{ reason, effects }`; `reason` is null if the op is accepted.
 */
export function judgeOp(state, op, actor) {
  const reason = findRejectionReason(state, op, actor);
  return { reason, effects: reason ? NO_EFFECTS : computeEffects(state, op, actor.deviceId) };
}
