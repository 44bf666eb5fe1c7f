import { MAX_OPS_PER_REQUEST } from '../../domain/limits.js';
import { applyOpBatch } from '../../domain/opBatch.js';
import { parseOp } from '../../domain/opSchema.js';
import { createServiceState, indexRoute } from '../../domain/serviceState.js';
import { ErrorReply } from './replies.js';
import {
  getServiceRoute,
  listConfirmations,
  listMonitorServices,
  saveConfirmation,
  saveService,
} from './store.js';

function loadServiceState(store, service) {
  const routeIndex = indexRoute(getServiceRoute(store, service));
  return createServiceState(service, routeIndex, listConfirmations(store, [service]));
}

function loadMonitorState(store, monitorId) {
  const services = listMonitorServices(store, monitorId);
  const ledgerEntries = store.ledger.filter((entry) => entry.monitorId === monitorId);
  return {
    monitorId,
    activeServiceId: services.find(({ status }) => status === 'in_progress')?.id ?? null,
    statesByServiceId: new Map(services.map((row) => [row.id, loadServiceState(store, row)])),
    reasonsByOpId: new Map(ledgerEntries.map(({ id, reason }) => [id, reason])),
  };
}

export function handleOps({ store, faults, session, body, nowMs, serverTime }) {
  if (!Array.isArray(body?.ops)) throw new ErrorReply(400, 'bad_request');
  if (body.ops.length > MAX_OPS_PER_REQUEST) throw new ErrorReply(413, 'too_large');

  const { monitorId, deviceId } = session;
  const monitorState = loadMonitorState(store, monitorId);
  const parsedOps = body.ops.map((op) => parseOp(op, nowMs));
  const appendToLedger = (op, reason) =>
    store.ledger.push({ ...op, monitorId, deviceId, receivedAt: serverTime, reason });

  // A forced rejection enters the ledger first, so the rules treat it as a stored verdict.
  for (const { op, isValid } of parsedOps) {
    const isNew = isValid && !monitorState.reasonsByOpId.has(op.id);
    const forcedReason = isNew ? faults.getForcedReason(op) : null;
    if (forcedReason) {
      monitorState.reasonsByOpId.set(op.id, forcedReason);
      appendToLedger(op, forcedReason);
    }
  }

  const { results, entries } = applyOpBatch(monitorState, parsedOps, deviceId);
  for (const { op, reason, effects } of entries) {
    appendToLedger(op, reason);
    if (effects.service) saveService(store, effects.service);
    for (const confirmation of effects.confirmations) saveConfirmation(store, confirmation);
  }
  return { body: { serverTime, results } };
}
