import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/calendar.js';
import { MAX_LOG_ENTRIES, MAX_REJECTED_ENTRIES } from '../../sync/store/opLog.js';
import { TODAY } from '../support/apiFixture.js';
import {
  createOfflineFixture,
  createRunningFixture,
  createSignedInFixture,
  HOUR_MS,
  OP_KEYS,
} from './phoneFixture.js';

function limitFreeSpace({ disk }, freeBytes) {
  disk.capacityBytes = disk.getUsedBytes() + freeBytes;
}

/** Records three services of 80 confirmations a day for a week, then fills the log offline. */
async function createFullLogFixture() {
  const extraServices = Array.from({ length: 21 }, (_, index) => ({
    date: addDays(TODAY, -1 - (index % 7)),
    routeIndex: index % 3,
  }));
  const fixture = await createSignedInFixture({ studentCount: 80, extraServices });
  // The server would give one time to all ops stamped after its own, and equal times pack better.
  fixture.clock.jumpWallTime(HOUR_MS);
  fixture.phone.disconnectNetwork();
  for (const serviceId of fixture.extraServiceIds) {
    await fixture.startService(serviceId);
    await fixture.recordManyOps(80, serviceId);
    await fixture.endService(serviceId);
    fixture.phone.clock.jumpWallTime(1000);
  }
  await fixture.startService();
  fixture.phone.connectNetwork();
  await fixture.forceSync();

  fixture.clock.jumpWallTime(HOUR_MS);
  fixture.phone.disconnectNetwork();
  await fixture.recordManyOps(MAX_LOG_ENTRIES);
  return fixture;
}

test('a large snapshot is stored in values below 1 MB and loads unchanged', async () => {
  const { phone, restartApp, getState } = await createSignedInFixture({ studentCount: 6000 });
  const { studentsById } = getState();
  const valueLengths = Object.values(phone.disk.getEntries()).map((value) => value.length);
  assert.ok(phone.disk.getUsedBytes() > 1_000_000);
  assert.ok(Math.max(...valueLengths) < 1_000_000);

  phone.disconnectNetwork();
  await restartApp();
  assert.deepEqual(getState().studentsById, studentsById);
});

test('a full log refuses actions until a sync has emptied it within 6 MB', async () => {
  const { phone, moveStop, forceSync } = await createFullLogFixture();
  assert.equal((await moveStop(1)).outcome, 'queue_full');

  phone.connectNetwork();
  await forceSync();

  assert.equal((await moveStop(1)).outcome, 'recorded');
});

test('a full log that is entirely rejected shrinks to its newest rejections', async () => {
  const { phone, office, pickupId, forceSync, getState } = await createFullLogFixture();
  await office.cancelService(pickupId);

  phone.connectNetwork();
  await forceSync();

  assert.equal(phone.disk.listKeys(OP_KEYS).length, MAX_REJECTED_ENTRIES);
  assert.equal(getState().rejections.length, MAX_LOG_ENTRIES);
});

test('a full disk refuses a scan until space is freed', async () => {
  const { phone, students, scanCard } = await createRunningFixture();
  limitFreeSpace(phone, 0);
  assert.equal((await scanCard(students[0])).outcome, 'write_failed');
  limitFreeSpace(phone, 1024);
  assert.equal((await scanCard(students[0])).outcome, 'recorded');
});

test('a full disk does not stop the queue from being sent', async () => {
  const { phone, backend, forceSync } = await createOfflineFixture(3);
  limitFreeSpace(phone, 0);
  phone.connectNetwork();
  await forceSync();
  assert.equal((await backend.listConfirmations()).length, 3);
});

test('a pull that fails on a full disk succeeds by itself once space is freed', async () => {
  const { phone, clock, students, scanCard, forceSync, getState } = await createRunningFixture();
  await scanCard(students[0]);
  limitFreeSpace(phone, 0);
  await forceSync();
  assert.equal(getState().failureCode, 'storage_error');

  limitFreeSpace(phone, 100_000);
  await clock.advanceTime(5000);
  assert.equal(getState().failureCode, null);
});

test('a snapshot that does not fit leaves its space to scans', async () => {
  const { phone, students, scanCard, forceSync } = await createRunningFixture({
    studentCount: 1500,
  });
  await scanCard(students[0]);
  const usedBytes = phone.disk.getUsedBytes();
  limitFreeSpace(phone, usedBytes * 0.75);

  await forceSync();

  assert.equal(phone.disk.getUsedBytes(), usedBytes);
});

test('an expired session can be renewed while storage refuses every write', async () => {
  const { phone, backend, office, signIn } = await createOfflineFixture(3);
  await office.expireSessions();
  phone.writeFaults.failWrites({ keyPattern: /^tallybus\//, count: Infinity });
  phone.connectNetwork();

  await signIn();

  assert.equal((await backend.listConfirmations()).length, 3);
});
