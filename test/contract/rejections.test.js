import assert from 'node:assert/strict';
import { addDays } from '../../domain/calendar.js';
import { listIds, TODAY, toInstant } from '../support/apiFixture.js';
import { testContract } from './backends.js';

const YESTERDAY = addDays(TODAY, -1);

async function listRejectionIds(caller, date) {
  return listIds((await caller.pullSnapshot({ from: date, to: date })).rejections);
}

testContract('a rejected confirm is listed as it was sent', async (fixture) => {
  const { caller, office, pickup, students } = fixture;
  await caller.submitOps(pickup.buildStart());
  await office.cancelService(pickup.id);
  const confirm = pickup.buildConfirm(students[0]);
  assert.deepEqual(await caller.submitOps(confirm), ['service_cancelled']);
  assert.deepEqual((await caller.pullSnapshot()).rejections, [
    { ...confirm, reason: 'service_cancelled', voided: false },
  ]);
});

testContract('a rejected confirm that a void names is listed as voided', async (fixture) => {
  const { caller, pickup, students } = fixture;
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(confirm, pickup.buildVoid(confirm));
  assert.deepEqual((await caller.pullSnapshot()).rejections, [
    { ...confirm, reason: 'service_not_started', voided: true },
  ]);
});

testContract("a rejection belongs to its day in the company's zone", async (fixture) => {
  const { caller, otherService } = fixture;
  const op = { ...otherService.buildStart(), createdAt: toInstant('23:59', YESTERDAY) };
  await caller.submitOps(op);
  assert.deepEqual(await listRejectionIds(caller, YESTERDAY), [op.id]);
  assert.deepEqual(await listRejectionIds(caller, TODAY), []);
});

testContract('a rejection of another day is listed with its service', async (fixture) => {
  const { caller, pickup } = fixture;
  const op = { ...pickup.buildEnd(), createdAt: toInstant('08:00', YESTERDAY) };
  await caller.submitOps(op);
  assert.deepEqual(await listRejectionIds(caller, TODAY), [op.id]);
});
