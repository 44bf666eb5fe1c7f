import { NO_EFFECTS } from './opEffects.js';
import { judgeOp } from './opVerdict.js';
import { applyEffects } from './serviceState.js';

const INVALID_VERDICT = { reason: 'invalid', effects: NO_EFFECTS };

function applyOp(monitorState, op, deviceId) {
  const { monitorId, activeServiceId, statesByServiceId } = monitorState;
  const state = statesByServiceId.get(op.payload.serviceId);
  const verdict = judgeOp(state, op, { monitorId, deviceId, activeServiceId });
  if (verdict.reason) return verdict;

  applyEffects(state, verdict.effects);
  const { service } = verdict.effects;
  if (service) {
    monitorState.activeServiceId = service.status === 'in_progress' ? service.id : null;
  }
  return verdict;
}

/**
 * Judges the ops of one request in order, and updates `monitorState` in place.
 *
 * @param monitorState `{ monitorId, activeServiceId, statesByServiceId, reasonsByOpId }`.
 *   `reasonsByOpId` holds the ledger's verdicts for this monitor; a null reason means accepted.
 * @param parsedOps Results of `parseOp`.
 * @returns `results` for the reply, and `entries` (`{ op, reason, effects }`) for the ops that are
 *   new to the ledger. The caller stores all entries in one transaction.
 */
export function applyOpBatch(monitorState, parsedOps, deviceId) {
  const { reasonsByOpId } = monitorState;
  const results = [];
  const entries = [];
  for (const { requestId, isValid, op } of parsedOps) {
    if (op.id !== null && !reasonsByOpId.has(op.id)) {
      const { reason, effects } = isValid ? applyOp(monitorState, op, deviceId) : INVALID_VERDICT;
      reasonsByOpId.set(op.id, reason);
      entries.push({ op, reason, effects });
    }
    const reason = op.id === null ? 'invalid' : reasonsByOpId.get(op.id);
    results.push({ id: requestId, status: reason ? 'rejected' : 'accepted', reason });
  }
  return { results, entries };
}
