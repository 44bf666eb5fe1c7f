import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planConfirmation } from '../../domain/confirmationPlan.js';
import { buildRoster, countRoster } from '../../domain/roster.js';
import { createServiceState, indexRoute } from '../../domain/serviceState.js';
import { createOfficeFixture, dumpDatabase } from './officeFixture.js';

/** Pulls a snapshot and returns what a phone derives from it for the pickup service. */
async function syncPickup({ caller, pickup }) {
  const { services, routes, students, confirmations } = await caller.pullSnapshot();
  const service = services.find(({ id }) => id === pickup.id);
  const route = routes.find(({ version }) => version === service.routeVersion);
  const state = createServiceState(service, indexRoute(route), confirmations);
  return {
    counts: countRoster(buildRoster(state, [])),
    scanCard(token) {
      const student = students.find(({ qrToken }) => qrToken === token);
      return planConfirmation(state, student, { method: 'scan' }).outcome;
    },
  };
}

async function createSyncedFixture(testContext) {
  const fixture = await createOfficeFixture(testContext);
  await syncPickup(fixture);
  return { ...fixture, student: fixture.students[0] };
}

test('after a reissue, a synced phone refuses the old card', async (t) => {
  const fixture = await createSyncedFixture(t);
  await fixture.expectSuccess('student', 'reissue', fixture.student.id);
  assert.equal((await syncPickup(fixture)).scanCard(fixture.student.qrToken), 'unknown_code');
});

test('after a reissue, a synced phone accepts the new card', async (t) => {
  const fixture = await createSyncedFixture(t);
  const { pool, student, expectSuccess } = fixture;
  await expectSuccess('student', 'reissue', student.id);
  const { rows } = await pool.query('select qr_token from students where id = $1', [student.id]);
  assert.equal((await syncPickup(fixture)).scanCard(rows[0].qr_token), 'recorded');
});

test("a deactivated student leaves the phone's list", async (t) => {
  const fixture = await createSyncedFixture(t);
  await fixture.expectSuccess('student', 'deactivate', fixture.student.id);
  assert.equal((await syncPickup(fixture)).counts.total, 7);
});

test('an activated student returns with the same card', async (t) => {
  const fixture = await createSyncedFixture(t);
  await fixture.expectSuccess('student', 'deactivate', fixture.student.id);
  await syncPickup(fixture);
  await fixture.expectSuccess('student', 'activate', fixture.student.id);
  assert.equal((await syncPickup(fixture)).scanCard(fixture.student.qrToken), 'recorded');
});

test('erasing without --yes names the student and changes nothing', async (t) => {
  const { pool, student, expectRefusal } = await createSyncedFixture(t);
  const expected = await dumpDatabase(pool);
  assert.match(await expectRefusal('student', 'erase', student.id), /Ana Abara.*--yes/);
  assert.equal(await dumpDatabase(pool), expected);
});

async function eraseAfterRide({ caller, pickup, student, expectSuccess }) {
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(student), pickup.buildEnd());
  await expectSuccess('student', 'erase', student.id, '--yes');
}

function listPersonalData({ fullName, qrToken, guardians: [guardian] }, text) {
  return [fullName, qrToken, guardian.id, guardian.phone].filter((value) => text.includes(value));
}

test('erasing removes the name, token and guardians from every table', async (t) => {
  const fixture = await createSyncedFixture(t);
  assert.equal(listPersonalData(fixture.student, await dumpDatabase(fixture.pool)).length, 4);
  await eraseAfterRide(fixture);
  assert.deepEqual(listPersonalData(fixture.student, await dumpDatabase(fixture.pool)), []);
});

test("erasing removes the name, token and guardians from the phone's next snapshot", async (t) => {
  const fixture = await createSyncedFixture(t);
  await eraseAfterRide(fixture);
  const snapshotText = JSON.stringify(await fixture.caller.pullSnapshot());
  assert.deepEqual(listPersonalData(fixture.student, snapshotText), []);
});

test('erasing leaves the totals of a completed service standing', async (t) => {
  const fixture = await createSyncedFixture(t);
  await eraseAfterRide(fixture);
  const { counts } = await syncPickup(fixture);
  assert.deepEqual([counts.confirmed, counts.total], [1, 8]);
});

test('refuses an id without its leading zeros', async (t) => {
  const { expectRefusal } = await createOfficeFixture(t);
  assert.match(await expectRefusal('student', 'erase', '1', '--yes'), /Leading zeros count/);
});
