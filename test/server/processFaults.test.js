import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/apiCaller.js';
import { listIds } from '../support/apiFixture.js';
import {
  addServerProcess,
  buildBoardingBatch,
  countStoredRows,
  createServerFixture,
  holdTransaction,
  LOCK_LEDGER_WRITES,
  waitForBlockedConnections,
  waitUntil,
} from './fixtures.js';

const ALL_ACCEPTED = Array(9).fill('accepted');

async function startProcesses(testContext, processCount) {
  const fixture = await createServerFixture(testContext);
  const servers = await Promise.all(
    Array.from({ length: processCount }, () => addServerProcess(testContext, fixture)),
  );
  return { ...fixture, servers, ops: buildBoardingBatch(fixture) };
}

test('SIGKILL in the middle of a batch stores none of it, and a retry stores it once', async (t) => {
  const { backend, servers, ops } = await startProcesses(t, 2);
  await holdTransaction(backend.pool, LOCK_LEDGER_WRITES, async () => {
    const failure = assert.rejects(servers[0].caller.postOps(ops));
    await waitForBlockedConnections(backend.pool);
    await servers[0].stop('SIGKILL');
    await failure;
  });
  assert.deepEqual(await countStoredRows(backend), [0, 0]);
  assert.deepEqual(await servers[1].caller.submitOps(...ops), ALL_ACCEPTED);
  assert.deepEqual(await countStoredRows(backend), [9, 8]);
});

test('every op acknowledged before SIGKILL is stored', async (t) => {
  const { backend, servers, pickup, students } = await startProcesses(t, 1);
  const [{ caller, stop }] = servers;
  await caller.submitOps(pickup.buildStart());
  const acknowledgedIds = [];
  async function confirmUntilKilled(student) {
    while (acknowledgedIds.length < 100) {
      const { body } = await caller.postOps([pickup.buildConfirm(student)]);
      acknowledgedIds.push(...listIds(body.results));
    }
    await stop('SIGKILL');
  }
  await Promise.allSettled(students.slice(0, 8).map(confirmUntilKilled));

  const storedIds = listIds(await backend.listConfirmations());
  assert.ok(acknowledgedIds.length >= 100);
  assert.deepEqual(
    acknowledgedIds.filter((id) => !storedIds.includes(id)),
    [],
  );
});

test('a batch that overlaps itself on two processes is stored once', async (t) => {
  const { backend, servers, ops } = await startProcesses(t, 2);
  let verdicts;
  await holdTransaction(backend.pool, LOCK_LEDGER_WRITES, async () => {
    verdicts = Promise.all(servers.map(({ caller }) => caller.submitOps(...ops)));
    await waitForBlockedConnections(backend.pool, 2);
  });
  assert.deepEqual(await verdicts, [ALL_ACCEPTED, ALL_ACCEPTED]);
  assert.deepEqual(await countStoredRows(backend), [9, 8]);
});

test('two services started on two processes at once leave one in progress', async (t) => {
  const { backend, servers, pickup, dropoff } = await startProcesses(t, 2);
  const starts = [pickup.buildStart(), dropoff.buildStart()];
  let verdicts;
  await holdTransaction(backend.pool, LOCK_LEDGER_WRITES, async () => {
    verdicts = Promise.all(servers.map(({ caller }, index) => caller.submitOps(starts[index])));
    await waitForBlockedConnections(backend.pool, 2);
  });
  assert.deepEqual((await verdicts).flat().sort(), ['accepted', 'another_in_progress']);
});

test('parallel logins on two processes get five attempts in total', async (t) => {
  const { servers, monitor } = await startProcesses(t, 2);
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) => postLogin(servers[index % 2], monitor.username, 'x')),
  );
  const statuses = replies.map((reply) => reply.status).sort();
  assert.deepEqual(statuses, [...Array(5).fill(401), ...Array(7).fill(429)]);
});

test("an op on another process invalidates this process's ETag", async (t) => {
  const { caller, servers, pickup, students } = await startProcesses(t, 1);
  await caller.submitOps(pickup.buildStart());
  const etag = (await caller.getAssignments()).headers.get('etag');
  await servers[0].caller.submitOps(pickup.buildConfirm(students[0]));
  assert.equal((await caller.getAssignments({ etag })).status, 200);
});

test('SIGTERM finishes the request in flight and exits with code 0', async (t) => {
  const { backend, servers, ops } = await startProcesses(t, 1);
  const [server] = servers;
  let verdicts;
  let exited;
  await holdTransaction(backend.pool, LOCK_LEDGER_WRITES, async () => {
    verdicts = server.caller.submitOps(...ops);
    await waitForBlockedConnections(backend.pool);
    exited = server.stop('SIGTERM');
    await waitUntil(() => server.output.stdout.includes('Shutting down'));
  });
  assert.deepEqual(await verdicts, ALL_ACCEPTED);
  assert.equal((await exited).exitCode, 0);
});
