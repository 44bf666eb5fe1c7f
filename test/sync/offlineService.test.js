import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/calendar.js';
import { DAY_MS, TODAY } from '../support/apiFixture.js';
import { dropReply, waitForever } from './interceptedNetwork.js';
import { awaitWithSync, createRunningFixture, createSignedInFixture } from './phoneFixture.js';

async function scanCards({ scanCard }, students) {
  return (await Promise.all(students.map(scanCard))).map(({ outcome }) => outcome);
}

// No simulated time passes in the first two tests, so a scan that waited would never resolve.
test('a scan is recorded at once when the signal drops', async () => {
  const { phone, students, scanCard } = await createRunningFixture();
  phone.disconnectNetwork();
  assert.equal((await scanCard(students[0])).outcome, 'recorded');
});

test('scans are recorded at once while the server hangs', async () => {
  const { network, students, scanCard, getState, getService } = await createRunningFixture();
  network.interceptRequests('/ops', waitForever);
  await scanCard(students[0]);
  await scanCard(students[1]);
  assert.deepEqual([getState().isSyncing, getService().counts.confirmed], [true, 2]);
});

test('after a restart offline, every card gets the same outcome as online', async () => {
  const [online, offline] = [await createRunningFixture(), await createRunningFixture()];
  for (const { office, district, students, scanCard, forceSync } of [online, offline]) {
    await scanCard(students[0]);
    await scanCard(students[1]);
    await office.setStudentActive(students[1].id, false);
    await office.removeRider(district.routes[0].id, students[2].id);
    await forceSync();
  }
  offline.phone.disconnectNetwork();
  await offline.restartApp();

  const outcomes = await scanCards(offline, offline.students);

  assert.deepEqual(outcomes, await scanCards(online, online.students));
  assert.deepEqual(
    [...new Set(outcomes)],
    ['already_recorded', 'student_inactive', 'student_not_on_service', 'recorded', 'unknown_code'],
  );
});

test('40 offline scans give 40 confirmations when the first reply is lost', async () => {
  const fixture = await createRunningFixture({ studentCount: 40 });
  const { phone, backend, clock, network, students, getState } = fixture;
  phone.disconnectNetwork();
  await scanCards(fixture, students.slice(0, 40));

  network.interceptRequests('/ops', dropReply, 1);
  phone.connectNetwork();
  await clock.advanceTime(5000);

  const confirmations = await backend.listConfirmations();
  assert.deepEqual(
    confirmations.map(({ voided }) => voided),
    Array(40).fill(false),
  );
  assert.equal(getState().unsentCount, 0);
});

test('60 cards scanned without waiting for each other are all recorded', async () => {
  const fixture = await createRunningFixture({ studentCount: 60 });
  const outcomes = await scanCards(fixture, fixture.students.slice(0, 60));
  assert.deepEqual(outcomes, Array(60).fill('recorded'));
  assert.equal((await fixture.backend.listConfirmations()).length, 60);
});

test('2,000 ops survive nine days offline and a restart, and all sync', async () => {
  const extraServices = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ date: addDays(TODAY, day) }));
  const fixture = await createSignedInFixture({ studentCount: 60, extraServices });
  const { phone, backend, clock, getState } = fixture;
  phone.disconnectNetwork();
  const ops = [];
  for (const serviceId of [fixture.pickupId, ...fixture.extraServiceIds]) {
    ops.push((await fixture.startService(serviceId)).op);
    ops.push(...(await fixture.recordManyOps(248, serviceId)));
    ops.push((await fixture.endService(serviceId)).op);
    phone.clock.jumpWallTime(DAY_MS);
  }
  phone.clock.jumpWallTime(DAY_MS);
  clock.jumpWallTime(9 * DAY_MS);

  await fixture.restartApp();
  assert.equal(getState().unsentCount, 2000);

  await awaitWithSync(phone.connectNetwork());
  assert.equal(getState().unsentCount, 0);
  assert.deepEqual(
    (await backend.listLedger()).map(({ monitorId, deviceId, receivedAt, ...row }) => row),
    ops.map((op) => ({ ...op, reason: null })),
  );
});
