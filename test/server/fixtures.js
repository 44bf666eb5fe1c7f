import { setTimeout } from 'node:timers/promises';
import { createApiFixture, TIME_ZONE } from '../support/apiFixture.js';
import { createRealBackend } from '../support/realBackend.js';
import { createServerSettings, startServerProcess } from '../support/serverProcess.js';
import { createTlsFetch } from '../support/tlsFetch.js';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 30_000;

/** Blocks a batch at its last write, after it has updated services and inserted confirmations. */
export const LOCK_LEDGER_WRITES = 'lock table op_ledger in share mode';

export function createServerFixture(testContext, options) {
  return createApiFixture(testContext, createRealBackend, options);
}

/** Starts the production entry on the fixture's database. Returns it with a connected `caller`. */
export async function addServerProcess(
  testContext,
  { backend, caller },
  databaseUrl = backend.databaseUrl,
) {
  const { settings, ca, removeFiles } = await createServerSettings(databaseUrl, TIME_ZONE);
  const client = createTlsFetch(ca);
  const server = { ...(await startServerProcess(settings)), fetch: client.fetch };
  testContext.after(() => Promise.all([server.stop('SIGKILL'), client.close(), removeFiles()]));
  // The process uses the system clock instead of the fixture's.
  await backend.pool.query('update sessions set last_used_at = greatest(last_used_at, now())');
  return { ...server, caller: caller.connectTo(server) };
}

export async function waitUntil(predicate) {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);
  while (!(await predicate())) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}

/** Waits until `connectionCount` connections have been blocked past the group's lock timeout. */
export function waitForBlockedConnections(pool, connectionCount = 1) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'
         and query_start < now() - interval '150 ms'`,
    );
    return rowCount >= connectionCount;
  });
}

/** Executes `statement` in a transaction, runs `callback` while it is open, and commits. */
export async function holdTransaction(pool, statement, callback) {
  const client = await pool.connect();
  try {
    await client.query(`begin; ${statement}`);
    await callback();
  } finally {
    await client.query('commit');
    client.release();
  }
}

/** Builds a Start and a confirm for each of the pickup's eight students. */
export function buildBoardingBatch({ pickup, students }) {
  const confirms = students.slice(0, 8).map((student) => pickup.buildConfirm(student));
  return [pickup.buildStart(), ...confirms];
}

/** Returns `[ledger entry count, confirmation count]`. */
export async function countStoredRows(backend) {
  return [(await backend.listLedger()).length, (await backend.listConfirmations()).length];
}
