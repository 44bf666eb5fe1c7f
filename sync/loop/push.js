import { MAX_OPS_PER_REQUEST } from '../../domain/limits.js';
import { RequestFailure } from '../api/requestFailure.js';

// Halves the batch after each 413. Resolves to the ops that were sent and the reply to them.
async function sendBatch(api, ops) {
  try {
    return { sentOps: ops, reply: await api.sendOps(ops) };
  } catch (error) {
    if (error.code !== 'too_large' || ops.length === 1) throw error;
    return sendBatch(api, ops.slice(0, Math.ceil(ops.length / 2)));
  }
}

function selectVerdicts(sentOps, results) {
  const verdictsByOpId = new Map(results.map((verdict) => [verdict.id, verdict]));
  return sentOps.map((op) => verdictsByOpId.get(op.id)).filter(Boolean);
}

/** Sends unsent ops in order until none is left. Calls `onSettled(entries)` after each reply. */
export async function pushOps({ api, replica, serverClock }, onSettled) {
  let maxBatchSize = MAX_OPS_PER_REQUEST;
  let unsentEntries = replica.opLog.listUnsentEntries();
  while (unsentEntries.length > 0) {
    const ops = unsentEntries.slice(0, maxBatchSize).map((entry) => entry.op);
    const { sentOps, reply } = await sendBatch(api, ops);
    if (sentOps.length < ops.length) maxBatchSize = sentOps.length;

    const verdicts = selectVerdicts(sentOps, reply.results);
    if (verdicts.length === 0) throw new RequestFailure('unexpected_reply');
    serverClock.setServerTime(reply.serverTime);
    onSettled(await replica.settleOps(verdicts));
    unsentEntries = replica.opLog.listUnsentEntries();
  }
}
