import assert from 'node:assert/strict';
import { listIds } from '../support/apiFixture.js';
import { testContract } from './backends.js';

testContract("no op changes another monitor's service", async (fixture) => {
  const { caller, otherMonitor, signInMonitor, pickup, students } = fixture;
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(pickup.buildStart(), confirm);
  const expectedSnapshot = await caller.pullSnapshot();

  const otherCaller = await signInMonitor(otherMonitor);
  const verdicts = await otherCaller.submitOps(
    pickup.buildStart(),
    pickup.buildSetStop(2),
    pickup.buildConfirm(students[1]),
    pickup.buildVoid(confirm),
    pickup.buildEnd(),
  );
  assert.deepEqual(verdicts, Array(5).fill('not_assigned'));
  assert.deepEqual(await caller.pullSnapshot(), expectedSnapshot);
});

testContract("a void on one's own service cannot undo another's confirmation", async (fixture) => {
  const { backend, caller, otherMonitor, signInMonitor, pickup, otherService } = fixture;
  const confirm = pickup.buildConfirm(fixture.students[0]);
  await caller.submitOps(pickup.buildStart(), confirm);
  const otherCaller = await signInMonitor(otherMonitor);
  await otherCaller.submitOps(otherService.buildStart(), otherService.buildVoid(confirm));
  assert.equal((await backend.listConfirmations())[0].voided, false);
});

testContract("an op id used by another monitor does not affect one's verdict", async (fixture) => {
  const { caller, otherMonitor, signInMonitor, pickup } = fixture;
  const start = pickup.buildStart();
  const otherCaller = await signInMonitor(otherMonitor);
  assert.deepEqual(await otherCaller.submitOps(start), ['not_assigned']);
  assert.deepEqual(await caller.submitOps(start), ['accepted']);
});

testContract("naming another monitor's student in an op does not list them", async (fixture) => {
  const { caller, pickup, otherService, students } = fixture;
  await caller.submitOps(
    pickup.buildStart(),
    pickup.buildConfirm(students.at(-1)),
    otherService.buildConfirm(students.at(-1)),
  );
  assert.deepEqual(listIds((await caller.pullSnapshot()).students), listIds(students.slice(0, 8)));
});

testContract("another monitor's ETag does not match", async (fixture) => {
  const { caller, otherMonitor, signInMonitor, otherService } = fixture;
  const etag = (await caller.getAssignments()).headers.get('etag');
  const otherCaller = await signInMonitor(otherMonitor);
  const { body } = await otherCaller.getAssignments({ etag });
  assert.deepEqual(listIds(body.services), [otherService.id]);
});
