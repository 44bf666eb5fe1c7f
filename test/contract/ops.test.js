import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '../../domain/limits.js';
import { assertError, toInstant } from '../support/apiFixture.js';
import { testContract } from './backends.js';

testContract('one batch runs a service from Start to End', async (fixture) => {
  const { backend, caller, pickup, students, district } = fixture;
  const confirm = pickup.buildConfirm(students[0]);
  const ops = [pickup.buildStart(), confirm, pickup.buildSetStop(3), pickup.buildEnd()];
  const { body } = await caller.postOps(ops);

  assert.deepEqual(
    body.results,
    ops.map(({ id }) => ({ id, status: 'accepted', reason: null })),
  );
  assert.deepEqual(await backend.getService(pickup.id), {
    ...district.services[0],
    status: 'completed',
    startedAt: toInstant('07:00'),
    endedAt: toInstant('08:00'),
    currentStopOrder: 3,
    busChecked: true,
  });
  assert.deepEqual((await caller.pullSnapshot()).confirmations, [
    {
      id: confirm.id,
      ...confirm.payload,
      stopName: 'Birch Lane',
      confirmedAt: confirm.createdAt,
      deviceId: 'device-1',
      voided: false,
    },
  ]);
});

testContract('a repeated batch gets its stored verdicts and changes nothing', async (fixture) => {
  const { backend, caller, pickup, students } = fixture;
  const ops = [
    pickup.buildConfirm(students[0]),
    pickup.buildStart(),
    pickup.buildConfirm(students[1]),
  ];
  const expectedVerdicts = ['service_not_started', 'accepted', 'accepted'];
  assert.deepEqual(await caller.submitOps(...ops), expectedVerdicts);
  assert.deepEqual(await caller.submitOps(...ops), expectedVerdicts);
  assert.equal((await backend.listLedger()).length, 3);
  assert.equal((await backend.listConfirmations()).length, 1);
});

testContract('a malformed op does not fail its batch', async ({ caller, pickup, students }) => {
  const buildConfirm = (fields) => pickup.buildConfirm(students[0], '07:10', fields);
  const malformedOps = [
    buildConfirm({ studentId: 'a\0' }),
    buildConfirm({ stopId: '\ud800' }),
    buildConfirm({ kind: 'dropped' }),
    { ...buildConfirm(), createdAt: '2026-02-30T07:00:00Z' },
    { ...buildConfirm(), createdAt: 'infinity' },
    { ...buildConfirm(), id: '\0' },
    pickup.buildSetStop(2 ** 31),
    JSON.parse('{"__proto__": {"type": "confirm"}}'),
    null,
  ];
  const verdicts = await caller.submitOps(pickup.buildStart(), ...malformedOps, buildConfirm());
  assert.deepEqual(verdicts, ['accepted', ...malformedOps.map(() => 'invalid'), 'accepted']);
});

testContract('a body without an ops array is a bad request', async ({ caller }) => {
  for (const body of ['', '{"ops": [', '{"ops": {}}', 'null']) {
    assertError(await caller.sendRequest('POST', '/ops', { body }), 400, 'bad_request');
  }
});

testContract('a batch may have 200 ops but not 201', async ({ backend, caller, pickup }) => {
  const buildOps = (length) => Array.from({ length }, () => pickup.buildStart());
  assert.equal((await caller.postOps(buildOps(200))).status, 200);
  assertError(await caller.postOps(buildOps(201)), 413, 'too_large');
  assert.equal((await backend.listLedger()).length, 200);
});

testContract('a body over 256 KB is too large', async ({ caller }) => {
  assertError(await caller.postOps(['x'.repeat(MAX_BODY_BYTES)]), 413, 'too_large');
});

testContract('an op on a nonexistent service is not assigned', async ({ caller, pickup }) => {
  const ops = [randomUUID(), 'not-a-uuid'].map((serviceId) => ({
    ...pickup.buildStart(),
    payload: { serviceId },
  }));
  assert.deepEqual(await caller.submitOps(...ops), ['not_assigned', 'not_assigned']);
});

testContract('a second service cannot start while one is in progress', async (fixture) => {
  const { caller, pickup, dropoff } = fixture;
  await caller.submitOps(pickup.buildStart());
  assert.deepEqual(await caller.submitOps(dropoff.buildStart()), ['another_in_progress']);
});

testContract('one batch can end a service and start another', async (fixture) => {
  const { backend, caller, pickup, dropoff } = fixture;
  await caller.submitOps(dropoff.buildStart());
  await caller.submitOps(dropoff.buildEnd(), pickup.buildStart('08:05'));
  assert.equal((await backend.getService(pickup.id)).status, 'in_progress');
});

testContract('redundant ops are accepted and change nothing', async (fixture) => {
  const { caller, pickup, students } = fixture;
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(
    pickup.buildStart(),
    confirm,
    pickup.buildVoid(confirm),
    pickup.buildEnd(),
  );
  const expectedSnapshot = await caller.pullSnapshot();
  const verdicts = await caller.submitOps(
    pickup.buildStart('09:00'),
    pickup.buildEnd('09:01'),
    pickup.buildSetStop(2, '09:02'),
    pickup.buildVoid(confirm, '09:03'),
    pickup.buildVoid({ id: randomUUID() }, '09:04'),
  );
  assert.deepEqual(verdicts, Array(5).fill('accepted'));
  assert.deepEqual(await caller.pullSnapshot(), expectedSnapshot);
});

testContract('set_stop is clamped to the last stop', async ({ backend, caller, pickup }) => {
  await caller.submitOps(pickup.buildStart(), pickup.buildSetStop(99));
  assert.equal((await backend.getService(pickup.id)).currentStopOrder, 4);
});
