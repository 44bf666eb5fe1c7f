import assert from 'node:assert/strict';
import { listIds, NOON } from '../support/apiFixture.js';
import { testContract } from './backends.js';

/** Starts the pickup, sends each batch, and returns the ids of the active confirmations. */
async function submitBatches({ backend, caller, pickup }, ...batches) {
  for (const ops of [[pickup.buildStart()], ...batches]) {
    assert.deepEqual(await caller.submitOps(...ops), Array(ops.length).fill('accepted'));
  }
  return listIds((await backend.listConfirmations()).filter(({ voided }) => !voided));
}

function buildConfirms({ pickup, students }, ...times) {
  return times.map((time) => pickup.buildConfirm(students[0], time));
}

testContract('a later confirmation voids the stored one', async (fixture) => {
  const [earlier, later] = buildConfirms(fixture, '07:10', '07:11');
  assert.deepEqual(await submitBatches(fixture, [earlier], [later]), [later.id]);
});

testContract('a later confirmation voids one in the same batch', async (fixture) => {
  const [earlier, later] = buildConfirms(fixture, '07:10', '07:11');
  assert.deepEqual(await submitBatches(fixture, [earlier, later]), [later.id]);
});

testContract('an earlier confirmation that arrives last is voided', async (fixture) => {
  const [earlier, later] = buildConfirms(fixture, '07:10', '07:11');
  assert.deepEqual(await submitBatches(fixture, [later], [earlier]), [later.id]);
});

testContract('a tie goes to the later arrival', async (fixture) => {
  const [first, second] = buildConfirms(fixture, '07:10', '07:10');
  assert.deepEqual(await submitBatches(fixture, [first], [second]), [second.id]);
});

testContract('an undone confirmation still outranks an earlier one', async (fixture) => {
  const [earlier, later] = buildConfirms(fixture, '07:10', '07:11');
  const voidOp = fixture.pickup.buildVoid(later);
  assert.deepEqual(await submitBatches(fixture, [later], [voidOp], [earlier]), []);
});

testContract('a future time is stored as the time received', async (fixture) => {
  await submitBatches(fixture, buildConfirms(fixture, '23:00'));
  const [confirmation] = (await fixture.caller.pullSnapshot()).confirmations;
  assert.equal(confirmation.confirmedAt, NOON);
});

testContract('a confirm that arrives after End is judged by its own time', async (fixture) => {
  await submitBatches(fixture, [fixture.pickup.buildEnd('08:00')]);
  const verdicts = await fixture.caller.submitOps(...buildConfirms(fixture, '08:00', '08:01'));
  assert.deepEqual(verdicts, ['accepted', 'service_completed']);
});

testContract('a void that arrives after End is judged by its own time', async (fixture) => {
  const { caller, pickup } = fixture;
  const [confirm] = buildConfirms(fixture, '07:10');
  await submitBatches(fixture, [confirm, pickup.buildEnd('08:00')]);
  const voidOps = [pickup.buildVoid(confirm, '08:01'), pickup.buildVoid(confirm, '08:00')];
  assert.deepEqual(await caller.submitOps(...voidOps), ['service_completed', 'accepted']);
});
