import pLimit from 'p-limit';
import { applyOpBatch } from '../../domain/opBatch.js';
import { parseOp } from '../../domain/opSchema.js';
import { isLockTimeout, runOpTransaction } from '../sql/opReads.js';
import { writeOpChanges } from '../sql/opWrites.js';
import { createBatchQueue } from './batchQueue.js';
import { collectOpChanges } from './opChanges.js';
import { loadMonitorStates } from './opStates.js';

const GROUP_CONCURRENCY = 4;
const MAX_OPS_PER_GROUP = 300;

// A small request counts as this many ops, so that many of them form several concurrent groups.
const MIN_REQUEST_SIZE = 20;

// A group waits only briefly, so that a row locked in the console delays no other monitor.
const GROUP_LOCK_TIMEOUT_MS = 100;

// Retries take turns on a few connections, so that blocked ones cannot exhaust the pool.
const RETRY_CONCURRENCY = 3;
const RETRY_LOCK_TIMEOUT_MS = 500;
const RETRY_TIMEOUT_MS = 10_000;

export function createOpTasks({ pool, routeCache, now }) {
  const limitRetries = pLimit(RETRY_CONCURRENCY);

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

  async function retryRequest(request) {
    const deadlineMs = performance.now() + RETRY_TIMEOUT_MS;
    while (true) {
      try {
        const [results] = await limitRetries(commitRequests, [request], RETRY_LOCK_TIMEOUT_MS);
        return results;
      } catch (error) {
        if (!isLockTimeout(error) || performance.now() > deadlineMs) throw error;
      }
    }
  }

  async function commitGroup(requests) {
    try {
      return await commitRequests(requests, GROUP_LOCK_TIMEOUT_MS);
    } catch {
      // Each request is retried alone and reports its own error. The ledger makes this safe even
      // if the commit succeeded. The retries are not awaited, so the next group can start.
      return requests.map(retryRequest);
    }
  }

  const enqueueRequest = createBatchQueue(commitGroup, {
    concurrency: GROUP_CONCURRENCY,
    maxBatchSize: MAX_OPS_PER_GROUP,
    getItemSize: (request) => Math.max(request.parsedOps.length, MIN_REQUEST_SIZE),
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
