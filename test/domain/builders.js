import { randomUUID } from 'node:crypto';
import { judgeOp } from '../../domain/opVerdict.js';
import { applyEffects, createServiceState, indexRoute } from '../../domain/serviceState.js';

export const ACTOR = { monitorId: 'monitor-1', deviceId: 'phone-1', activeServiceId: null };

const ROUTE = {
  type: 'pickup',
  stops: [
    { id: 'stop-1', order: 1, name: 'Elm St', studentIds: ['ana', 'ben'] },
    { id: 'stop-2', order: 2, name: 'Oak Ave', studentIds: ['cam'] },
  ],
};

export function toInstant(time) {
  return `2027-01-08T${time}:00.000Z`;
}

export function buildState({ route, confirmations = [], ...serviceFields } = {}) {
  const service = {
    id: 'service-1',
    monitorId: ACTOR.monitorId,
    status: 'in_progress',
    startedAt: toInstant('07:00'),
    endedAt: null,
    currentStopOrder: 1,
    busChecked: false,
    ...serviceFields,
  };
  return createServiceState(service, indexRoute({ ...ROUTE, ...route }), confirmations);
}

export function buildOp(type, { time = '07:10', ...payload } = {}) {
  return {
    id: randomUUID(),
    type,
    createdAt: toInstant(time),
    payload: { serviceId: 'service-1', ...payload },
  };
}

export function buildConfirm(fields) {
  const defaults = { studentId: 'ana', stopId: 'stop-1', kind: 'boarded', method: 'scan' };
  return buildOp('confirm', { ...defaults, ...fields });
}

export function applyOps(state, ops) {
  for (const op of ops) applyEffects(state, judgeOp(state, op, ACTOR).effects);
  return state;
}
