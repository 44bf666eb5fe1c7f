import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { assertError, createApiFixture } from '../support/apiFixture.js';
import { createFakeBackend } from '../support/fakeBackend.js';

const createFixture = (testContext) => createApiFixture(testContext, createFakeBackend);

test('a failed request is not processed', async (t) => {
  const { backend, caller, pickup } = await createFixture(t);
  backend.faults.failRequests();
  await assert.rejects(caller.submitOps(pickup.buildStart()), /fetch failed/);
  assert.deepEqual(await backend.listLedger(), []);
});

test('a request whose reply is lost is processed', async (t) => {
  const { backend, caller, pickup } = await createFixture(t);
  backend.faults.failRequests({ isReplyLost: true });
  await assert.rejects(caller.submitOps(pickup.buildStart()), /fetch failed/);
  assert.equal((await backend.listLedger()).length, 1);
});

test('an error status applies to the given path and request count', async (t) => {
  const { backend, caller } = await createFixture(t);
  backend.faults.failRequests({ path: '/ops', count: 1, status: 503 });
  assert.equal((await caller.getAssignments()).status, 200);
  assertError(await caller.postOps([]), 503, 'unavailable');
  assert.equal((await caller.postOps([])).status, 200);
});

test('a delayed reply arrives when the delay has elapsed', async (t) => {
  const { backend, caller } = await createFixture(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  backend.faults.delayReplies(20_000);
  const reply = caller.getAssignments();
  t.mock.timers.tick(19_999);
  assert.equal(await Promise.race([reply, setImmediate('pending')]), 'pending');
  t.mock.timers.tick(1);
  assert.equal((await reply).status, 200);
});

test('a delayed request can be aborted', async (t) => {
  const { backend } = await createFixture(t);
  backend.faults.delayReplies(20_000);
  const controller = new AbortController();
  const response = backend.fetch(`${backend.apiUrl}/routes`, { signal: controller.signal });
  controller.abort();
  await assert.rejects(response, { name: 'AbortError' });
});

test('a forced rejection is a stored verdict without effect', async (t) => {
  const { backend, caller, pickup, students } = await createFixture(t);
  const ops = [pickup.buildStart(), pickup.buildConfirm(students[0])];
  backend.faults.rejectOps('service_cancelled', (op) => op.type === 'confirm');
  await caller.submitOps(...ops);
  backend.faults.clearFaults();
  assert.deepEqual(await caller.submitOps(...ops), ['accepted', 'service_cancelled']);
  assert.deepEqual(await backend.listConfirmations(), []);
});
