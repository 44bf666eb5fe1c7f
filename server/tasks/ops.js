import { applyOpBatch } from '../../domain/opBatch.js';
import { parseOp } from '../../domain/opSchema.js';
import { runOpTransaction } from '../sql/opReads.js';
import { writeOpChanges } from '../sql/opWrites.js';
import { createBatchQueue } from './batchQueue.js';
import { collectOpChanges } from './opChanges.js';
import { loadMonitorStates } from './opStates.js';

const GROUP_CONCURRENCY = 3;
const MAX_OPS_PER_GROUP = 500;

// A group waits only briefly, so that a row locked in the console delays no other monitor.
const GROUP_LOCK_TIMEOUT_MS = 100;
const SINGLE_LOCK_TIMEOUT_MS = 5000;

export function createOpTasks({ pool, routeCache, now }) {
  /** Judges and stores `requests` in one transaction. Returns the `results` of each. */
  function commitRequests(requests, lockTimeoutMs) {
    return runOpTransaction(pool, lockTimeoutMs, async (client) => {
      const monitorStates = await loadMonitorStates(client, routeCache, requests);
      const judgedRequests = requests.map((request) => {
        const monitorState = monitorStates.get(request.monitorId);
        return { ...request, ...applyOpBatch(monitorState, request.parsedOps, request.deviceId) };
      });
      await writeOpChanges(client, collectOpChanges(judgedRequests));
      return judgedRequests.map(({ results }) => results);
    });
  }

  async function commitSingleRequest(request) {
    const [results] = await commitRequests([request], SINGLE_LOCK_TIMEOUT_MS);
    return results;
  }

  async function commitGroup(requests) {
    try {
      return await commitRequests(requests, GROUP_LOCK_TIMEOUT_MS);
    } catch {
      // Each request is retried alone and reports its own error. The ledger makes this safe even
      // if the commit succeeded. The retries are not awaited, so the next group can start.
      return requests.map(commitSingleRequest);
    }
  }

  const enqueueRequest = createBatchQueue(commitGroup, {
    concurrency: GROUP_CONCURRENCY,
    maxBatchSize: MAX_OPS_PER_GROUP,
    getItemSize: (request) => request.parsedOps.length,
  });

  /** Judges unvalidated `ops` in order. Resolves to their results after a durable commit. */
  function submitOps({ monitorId, deviceId }, ops) {
    const receivedAtMs = now();
    return enqueueRequest({
      monitorId,
      deviceId,
      receivedAt: new Date(receivedAtMs).toISOString(),
      parsedOps: ops.map((op) => parseOp(op, receivedAtMs)),
    });
  }

  return { submitOps };
}
