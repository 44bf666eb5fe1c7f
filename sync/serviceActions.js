import { planConfirmation } from '../domain/confirmationPlan.js';
import { judgeOp } from '../domain/opVerdict.js';
import { clampStopOrder, getCurrentStop, getLatestRecordTime } from '../domain/serviceState.js';

/**
 * Creates the monitor's actions. They run one at a time, and each resolves to `{ outcome }`:
 * `recorded` after the op is stored, otherwise a refusal of `planConfirmation`, a rejection reason,
 * `queue_full` or `write_failed`.
 */
export function createServiceActions({ replica, serverClock, createUuid, identity, onRecorded }) {
  // The device clock can move backwards. `pulledAt` bounds every op that has left the log.
  function getNextCreatedAt({ state, lastOp, rejections }, studentId) {
    const earlierTimes = [
      replica.getSnapshot().metadata.pulledAt,
      lastOp?.createdAt,
      rejections[rejections.length - 1]?.createdAt,
      getLatestRecordTime(state, studentId),
    ].filter(Boolean);
    const lowerBounds = earlierTimes.map((instant) => Date.parse(instant) + 1);
    return new Date(Math.max(serverClock.getNowMs(), ...lowerBounds)).toISOString();
  }

  function buildLabels({ state, route }, payload) {
    const studentId =
      payload.studentId ?? state.confirmationsById.get(payload.confirmationId)?.studentId;
    return {
      routeName: route.name,
      studentName: replica.getProjection().studentsById.get(studentId)?.fullName,
      stopName: state.routeIndex.stopsById.get(payload.stopId)?.name,
    };
  }

  async function recordOp(model, type, fields, activeServiceId = null) {
    const payload = { serviceId: model.state.service.id, ...fields };
    const createdAt = getNextCreatedAt(model, payload.studentId);
    const op = { id: createUuid(), type, createdAt, payload };

    const { reason } = judgeOp(model.state, op, { ...identity, activeServiceId });
    if (reason) return { outcome: reason };
    if (replica.opLog.isFull()) return { outcome: 'queue_full' };
    try {
      await replica.appendOp(op, buildLabels(model, payload));
    } catch {
      return { outcome: 'write_failed' };
    }
    onRecorded();
    return { outcome: 'recorded', op };
  }

  function runAction(serviceId, action) {
    return replica.runExclusive(() => {
      const model = replica.getProjection().getServiceModel(serviceId);
      if (!model) return { outcome: 'not_assigned' };
      // The server tolerates late ops from a phone that missed the End. This phone has seen it.
      if (model.state.service.status === 'completed') return { outcome: 'service_completed' };
      return action(model, replica.getProjection());
    });
  }

  async function recordConfirmation(model, student, options) {
    const { outcome, payload, assignedStopName } = planConfirmation(model.state, student, options);
    if (outcome !== 'recorded') return { outcome, student };
    return { ...(await recordOp(model, 'confirm', payload)), student, assignedStopName };
  }

  function recordManually(serviceId, studentId, isAbsent) {
    return runAction(serviceId, (model, { studentsById }) =>
      recordConfirmation(model, studentsById.get(studentId), { method: 'manual', isAbsent }),
    );
  }

  return {
    startService: (serviceId) =>
      runAction(serviceId, (model, { listServiceViews }) => {
        if (model.state.service.status === 'in_progress') return { outcome: 'already_recorded' };
        const activeService = listServiceViews().find(({ status }) => status === 'in_progress');
        return recordOp(model, 'start_service', {}, activeService?.id);
      }),

    /** Moves `stopOffset` stops from the current one: 1 for Next, -1 for Previous. */
    moveStop: (serviceId, stopOffset) =>
      runAction(serviceId, (model) => {
        const currentOrder = getCurrentStop(model.state)?.order ?? 1;
        const stopOrder = clampStopOrder(model.state.routeIndex, currentOrder + stopOffset);
        if (stopOrder === currentOrder) return { outcome: 'already_recorded' };
        return recordOp(model, 'set_stop', { stopOrder });
      }),

    scanCode: (serviceId, code) =>
      runAction(serviceId, (model, { studentsByToken }) =>
        recordConfirmation(model, studentsByToken.get(code), { method: 'scan' }),
      ),

    confirmStudent: (serviceId, studentId) => recordManually(serviceId, studentId, false),

    markAbsent: (serviceId, studentId) => recordManually(serviceId, studentId, true),

    undoConfirmation: (serviceId, confirmationId) =>
      runAction(serviceId, (model) => recordOp(model, 'void', { confirmationId })),

    endService: (serviceId, { busChecked }) =>
      runAction(serviceId, (model) => recordOp(model, 'end_service', { busChecked })),
  };
}
