import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/apiFixture.js';
import { createOfficeFixture, dumpDatabase } from './officeFixture.js';

/** Creates a fixture whose first monitor has recorded a student and asked for deletion. */
async function createRequestFixture(testContext) {
  const fixture = await createOfficeFixture(testContext);
  const { caller, pickup, students } = fixture;
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0]));
  const { body } = await caller.requestDeletion();
  return { ...fixture, requestId: body.id };
}

test('lists an open request with its id and its monitor', async (t) => {
  const { requestId, expectSuccess } = await createRequestFixture(t);
  const expectedLine = new RegExp(
    `^${requestId} +open +2026-10-14 12:00 +mreyes +Marta Reyes`,
    'm',
  );
  assert.match(await expectSuccess('deletions', 'list'), expectedLine);
});

test("completing removes the monitor's name, phone, login and device ids everywhere", async (t) => {
  const { pool, requestId, expectSuccess } = await createRequestFixture(t);
  await expectSuccess('deletions', 'complete', requestId);
  assert.doesNotMatch(await dumpDatabase(pool), /Marta|mreyes|\+12025550101|device-1/);
});

test("completing tells the monitor's phone that the account is disabled", async (t) => {
  const { caller, requestId, expectSuccess } = await createRequestFixture(t);
  await expectSuccess('deletions', 'complete', requestId);
  assertError(await caller.getAssignments(), 403, 'account_disabled');
});

test("completing keeps the children's records", async (t) => {
  const { requestId, expectSuccess, readReport } = await createRequestFixture(t);
  await expectSuccess('deletions', 'complete', requestId);
  const [row] = await readReport();
  assert.deepEqual([row.state, row.recorded_by], ['boarded', '(deleted monitor)']);
});

test('lists a completed request as done', async (t) => {
  const { requestId, expectSuccess } = await createRequestFixture(t);
  await expectSuccess('deletions', 'complete', requestId);
  assert.match(await expectSuccess('deletions', 'list'), / done .*\(deleted monitor\)/);
});

test('refuses an id that no open request has', async (t) => {
  const { expectRefusal } = await createRequestFixture(t);
  assert.match(await expectRefusal('deletions', 'complete', '7'), /No open request has the id "7"/);
});
