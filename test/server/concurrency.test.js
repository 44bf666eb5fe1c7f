import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiTasks } from '../../server/tasks/apiTasks.js';
import { NOON, TIME_ZONE } from '../support/apiFixture.js';
import {
  buildBoardingBatch,
  countStoredRows,
  createServerFixture,
  holdTransaction,
  waitForBlockedConnections,
} from './fixtures.js';

/** Submits `[monitor, ops]` pairs in one event loop iteration, so that they form one group. */
function submitGroup(pool, requests) {
  const tasks = createApiTasks({ pool, timeZone: TIME_ZONE, now: () => Date.parse(NOON) });
  return Promise.allSettled(
    requests.map(([{ id, username }, ops]) =>
      tasks.submitOps({ monitorId: id, deviceId: username }, ops),
    ),
  );
}

test('concurrent requests commit in one transaction', async (t) => {
  const { backend, monitor, otherMonitor, pickup, otherService } = await createServerFixture(t);
  await submitGroup(backend.pool, [
    [monitor, [pickup.buildStart()]],
    [otherMonitor, [otherService.buildStart()]],
  ]);
  const { rows } = await backend.pool.query('select count(*) from op_ledger group by xmin::text');
  assert.deepEqual(rows, [{ count: 2 }]);
});

test('a request and its retry in one group are stored once', async (t) => {
  const fixture = await createServerFixture(t);
  const request = [fixture.monitor, buildBoardingBatch(fixture)];
  const [first, retry] = await submitGroup(fixture.backend.pool, [request, request]);
  assert.deepEqual(retry, first);
  assert.deepEqual(await countStoredRows(fixture.backend), [9, 8]);
});

test("sharing a group gives no access to another monitor's service", async (t) => {
  const { backend, monitor, otherMonitor, pickup } = await createServerFixture(t);
  const outcomes = await submitGroup(backend.pool, [
    [monitor, [pickup.buildStart()]],
    [otherMonitor, [pickup.buildEnd()]],
  ]);
  assert.deepEqual(
    outcomes.map(({ value }) => value[0].reason),
    [null, 'not_assigned'],
  );
});

test('a request that the database refuses does not fail its group', async (t) => {
  const fixture = await createServerFixture(t);
  const { backend, monitor, otherMonitor, otherService } = fixture;
  await backend.pool.query(`alter table op_ledger add check (device_id <> '${monitor.username}')`);
  const outcomes = await submitGroup(backend.pool, [
    [monitor, buildBoardingBatch(fixture)],
    [otherMonitor, [otherService.buildStart()]],
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['rejected', 'fulfilled'],
  );
  assert.deepEqual(await countStoredRows(backend), [1, 0]);
});

test('an op waits for an uncommitted cancellation and then sees it', async (t) => {
  const { backend, caller, pickup } = await createServerFixture(t);
  const cancelStatement = `update services set status = 'cancelled' where id = '${pickup.id}'`;
  let verdicts;
  await holdTransaction(backend.pool, cancelStatement, async () => {
    verdicts = caller.submitOps(pickup.buildStart());
    await waitForBlockedConnections(backend.pool);
  });
  assert.deepEqual(await verdicts, ['service_cancelled']);
});

test('requests blocked by a locked service do not block another monitor', async (t) => {
  const fixture = await createServerFixture(t);
  const { backend, caller, pickup, otherService } = fixture;
  const otherCaller = await fixture.signInMonitor(fixture.otherMonitor);
  const lockStatement = `select from services where id = '${pickup.id}' for update`;
  const blockedRequestCount = 15; // More than the server has database connections.
  let blockedVerdicts;
  await holdTransaction(backend.pool, lockStatement, async () => {
    blockedVerdicts = Promise.all(
      Array.from({ length: blockedRequestCount }, () => caller.submitOps(pickup.buildStart())),
    );
    await waitForBlockedConnections(backend.pool);
    assert.deepEqual(await otherCaller.submitOps(otherService.buildStart()), ['accepted']);
  });
  assert.deepEqual((await blockedVerdicts).flat(), Array(blockedRequestCount).fill('accepted'));
});

test('a student deactivated while being added to a route does not stay a rider', async (t) => {
  const { backend, office, caller, pickup, students } = await createServerFixture(t);
  const student = students.at(-1);
  const deactivateStatement = `update students set active = false where id = '${student.id}'`;
  let riderInsert;
  await holdTransaction(backend.pool, deactivateStatement, async () => {
    riderInsert = office.addRider(pickup.route.id, student.id, pickup.route.stops[0].id);
    await waitForBlockedConnections(backend.pool);
    await caller.submitOps(pickup.buildStart());
  });
  await riderInsert;
  assert.deepEqual(await caller.submitOps(pickup.buildConfirm(student)), [
    'student_not_on_service',
  ]);
});

test('a pull does not mix the states before and after a concurrent edit', async (t) => {
  const { backend, caller } = await createServerFixture(t);
  const expectedSnapshot = await caller.pullSnapshot();
  const editStatement = `update services set vehicle_label = 'Bus 99';
    update students set grade = '9'; lock table guardians`;
  let snapshot;
  await holdTransaction(backend.pool, editStatement, async () => {
    snapshot = caller.pullSnapshot();
    await waitForBlockedConnections(backend.pool);
  });
  assert.deepEqual(await snapshot, expectedSnapshot);
});
