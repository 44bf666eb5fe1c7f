import { clampStopOrder, getLatestRecordTime } from './serviceState.js';

export const NO_EFFECTS = Object.freeze({ service: null, confirmations: Object.freeze([]) });

function updateService({ service }, requiredStatus, changes) {
  if (service.status !== requiredStatus) return NO_EFFECTS;
  return { service: { ...service, ...changes }, confirmations: [] };
}

function addConfirmation(state, op, deviceId) {
  // A snapshot may already contain a confirm whose reply was lost.
  if (state.confirmationsById.has(op.id)) return NO_EFFECTS;

  const { serviceId, studentId, stopId, kind, method } = op.payload;
  // Voided records take part in the comparison; otherwise the result depends on arrival order.
  const isLatest = op.createdAt >= getLatestRecordTime(state, studentId);
  const confirmation = {
    id: op.id,
    serviceId,
    studentId,
    stopId,
    stopName: state.routeIndex.stopsById.get(stopId)?.name ?? null,
    kind,
    method,
    confirmedAt: op.createdAt,
    deviceId,
    voided: !isLatest,
  };
  const previous = state.activeByStudentId.get(studentId);
  const superseded = isLatest && previous ? [{ ...previous, voided: true }] : [];
  return { service: null, confirmations: [...superseded, confirmation] };
}

function voidConfirmation(state, confirmationId) {
  const confirmation = state.confirmationsById.get(confirmationId);
  if (!confirmation || confirmation.voided) return NO_EFFECTS;
  return { service: null, confirmations: [{ ...confirmation, voided: true }] };
}

/**
 * Computes what `op` changes if it is accepted: `{ service, confirmations }`, with the updated
 * service or null, and the added or updated confirmations. Applying an op twice equals applying it
 * once.
 */
export function computeEffects(state, op, deviceId) {
  const { type, createdAt, payload } = op;
  switch (type) {
    case 'start_service':
      return updateService(state, 'scheduled', {
        status: 'in_progress',
        startedAt: createdAt,
        currentStopOrder: 1,
      });
    case 'set_stop':
      return updateService(state, 'in_progress', {
        currentStopOrder: clampStopOrder(state.routeIndex, payload.stopOrder),
      });
    case 'end_service':
      return updateService(state, 'in_progress', {
        status: 'completed',
        endedAt: createdAt,
        busChecked: payload.busChecked ?? false,
      });
    case 'confirm':
      return addConfirmation(state, op, deviceId);
    case 'void':
      return voidConfirmation(state, payload.confirmationId);
    default:
      throw new Error(`Unknown op.type "${type}"`);
  }
}
