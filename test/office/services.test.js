import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIds, TODAY } from '../support/apiFixture.js';
import { writeTemporaryFile } from './adminCommand.js';
import { buildCsv } from './importFixture.js';
import { createOfficeFixture } from './officeFixture.js';

const PICKUP = ['--date', TODAY, '--route', 'harbor am'];
const WHOLE_DAY = ['--date', TODAY, '--all'];
const REASSIGN_PICKUP = ['service', 'reassign', ...PICKUP, '--monitor', 'tokoro'];

async function pullStatuses(caller, services) {
  const snapshot = await caller.pullSnapshot();
  return services.map(({ id }) => snapshot.services.find((service) => service.id === id).status);
}

test("cancelling one route's service reaches the phone", async (t) => {
  const { caller, pickup, dropoff, expectSuccess } = await createOfficeFixture(t);
  await caller.pullSnapshot();
  await expectSuccess('service', 'cancel', ...PICKUP);
  assert.deepEqual(await pullStatuses(caller, [pickup, dropoff]), ['cancelled', 'scheduled']);
});

test('a snow day leaves completed services and other days alone', async (t) => {
  const fixture = await createOfficeFixture(t, { extraServices: [{ date: '2026-10-15' }] });
  const { caller, pickup, dropoff, extraServices, expectSuccess } = fixture;
  await caller.submitOps(pickup.buildStart(), pickup.buildEnd());
  await expectSuccess('service', 'cancel', ...WHOLE_DAY);
  const statuses = await pullStatuses(caller, [pickup, dropoff, ...extraServices]);
  assert.deepEqual(statuses, ['completed', 'cancelled', 'scheduled']);
});

test('cancelling a service in progress warns that children may be aboard', async (t) => {
  const { caller, pickup, runAdmin } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart());
  const { stderr } = await runAdmin('service', 'cancel', ...WHOLE_DAY);
  assert.match(stderr, /^Harbor AM had already started.*\n$/);
});

test('refuses to cancel a completed service', async (t) => {
  const { caller, pickup, expectRefusal } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart(), pickup.buildEnd());
  assert.match(await expectRefusal('service', 'cancel', ...PICKUP), /completed/);
});

const REFUSED_SELECTIONS = [
  ['neither --route nor --all', ['--date', TODAY], /--route NAME or --all/],
  ['both --route and --all', [...PICKUP, '--all'], /cannot be used with/],
  ['an empty route name', ['--date', TODAY, '--route', ''], /no route ""/],
  ['part of a name', ['--date', TODAY, '--route', 'Harbor'], /Similar: "Harbor AM", "Harbor PM"/],
  ['a day without services', ['--date', '2026-12-25', '--all'], /no service on 2026-12-25/],
];

for (const [description, options, expectedMessage] of REFUSED_SELECTIONS) {
  test(`refuses to cancel with ${description}`, async (t) => {
    const { expectRefusal } = await createOfficeFixture(t);
    assert.match(await expectRefusal('service', 'cancel', ...options), expectedMessage);
  });
}

test('restoring gives each service its status from before the cancellation', async (t) => {
  const { caller, pickup, dropoff, expectSuccess } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart());
  await expectSuccess('service', 'cancel', ...WHOLE_DAY);
  await expectSuccess('service', 'restore', ...WHOLE_DAY);
  assert.deepEqual(await pullStatuses(caller, [pickup, dropoff]), ['in_progress', 'scheduled']);
});

test('refuses to restore two started services of one monitor', async (t) => {
  const { caller, pickup, dropoff, expectSuccess, expectRefusal } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart());
  await expectSuccess('service', 'cancel', ...PICKUP);
  await caller.submitOps(dropoff.buildStart());
  await expectSuccess('service', 'cancel', ...WHOLE_DAY);
  assert.match(await expectRefusal('service', 'restore', ...WHOLE_DAY), /must end first/);
});

test("a reassigned service leaves the first monitor's phone", async (t) => {
  const { caller, dropoff, expectSuccess } = await createOfficeFixture(t);
  await caller.pullSnapshot();
  await expectSuccess(...REASSIGN_PICKUP);
  assert.deepEqual(listIds((await caller.pullSnapshot()).services), [dropoff.id]);
});

test('a substitute sees what was recorded and continues', async (t) => {
  const fixture = await createOfficeFixture(t);
  const { caller, pickup, students, otherMonitor, signInMonitor, expectSuccess } = fixture;
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(pickup.buildStart(), confirm);
  await expectSuccess(...REASSIGN_PICKUP);
  const substitute = await signInMonitor(otherMonitor);
  assert.deepEqual(listIds((await substitute.pullSnapshot()).confirmations), [confirm.id]);
  assert.deepEqual(await substitute.submitOps(pickup.buildConfirm(students[1])), ['accepted']);
});

test('importing the schedule again keeps the substitute', async (t) => {
  const { backend, pickup, otherMonitor, expectSuccess } = await createOfficeFixture(t);
  await expectSuccess(...REASSIGN_PICKUP);
  const csv = buildCsv('services', [`Harbor AM,mreyes,Bus 14,${TODAY},`]);
  await expectSuccess('import', 'services', await writeTemporaryFile(t, csv));
  assert.equal((await backend.getService(pickup.id)).monitorId, otherMonitor.id);
});

test('refuses to give a running service to a monitor who is running another', async (t) => {
  const fixture = await createOfficeFixture(t);
  const { caller, pickup, otherService, otherMonitor, signInMonitor, expectRefusal } = fixture;
  await caller.submitOps(pickup.buildStart());
  await (await signInMonitor(otherMonitor)).submitOps(otherService.buildStart());
  assert.match(await expectRefusal(...REASSIGN_PICKUP), /is running Summit AM/);
});

test('refuses a disabled substitute', async (t) => {
  const { expectSuccess, expectRefusal } = await createOfficeFixture(t);
  await expectSuccess('monitor', 'disable', 'tokoro');
  assert.match(await expectRefusal(...REASSIGN_PICKUP), /tokoro is disabled/);
});

test('refuses to reassign a completed service', async (t) => {
  const { caller, pickup, expectRefusal } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart(), pickup.buildEnd());
  assert.match(await expectRefusal(...REASSIGN_PICKUP), /is completed/);
});
