import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDateInRange } from '../../domain/calendar.js';
import { DAY_MS, listIds } from '../support/apiFixture.js';
import { flushPromises } from '../support/phone/manualClock.js';
import { dropRequest } from './interceptedNetwork.js';
import {
  createRunningFixture,
  createSignedInFixture,
  createSignedOutFixture,
  SNAPSHOT_KEYS,
} from './phoneFixture.js';

/** Reassigns the pickup service after one accepted and one unsent scan, then pulls. */
async function createReassignedFixture() {
  const fixture = await createRunningFixture();
  await fixture.scanCard(fixture.students[0]);
  fixture.network.interceptRequests('/ops', dropRequest);
  await fixture.scanCard(fixture.students[1]);
  await fixture.office.reassignService(fixture.pickupId, fixture.otherMonitor.id);
  await fixture.forceSync();
  return fixture;
}

test('the phone clock never evicts a service', async () => {
  const { phone, pickupId, dropoffId, restartApp, getState } = await createSignedInFixture();
  phone.disconnectNetwork();
  phone.clock.jumpWallTime(400 * DAY_MS);
  await restartApp();
  assert.deepEqual(listIds(getState().services), [pickupId, dropoffId]);
});

test('a pull for the wrong days, caused by the phone clock, evicts nothing', async () => {
  const { phone, forceSync, getState } = await createSignedInFixture();
  const shownServiceCounts = new Set();
  phone.account.subscribe(() => shownServiceCounts.add(getState().services.length));
  phone.clock.jumpWallTime(400 * DAY_MS);

  await forceSync();

  assert.deepEqual([...shownServiceCounts], [2]);
  assert.equal(getState().failureCode, null);
});

test('a pull evicts a service that it no longer lists', async () => {
  const { office, pickupId, otherMonitor, forceSync, getService } = await createSignedInFixture();
  await office.reassignService(pickupId, otherMonitor.id);
  await forceSync();
  assert.equal(getService(pickupId), undefined);
});

test('an unlisted service with unsent ops keeps all its records, also after a restart', async () => {
  const { restartApp, getService } = await createReassignedFixture();
  assert.equal(getService().counts.confirmed, 2);
  await restartApp();
  assert.equal(getService().counts.confirmed, 2);
});

test('an unlisted service leaves once its ops are settled', async () => {
  const { network, forceSync, getService } = await createReassignedFixture();
  network.clearInterceptors();
  await forceSync();
  assert.equal(getService(), undefined);
});

test('a scan during the eviction of its service is refused', async () => {
  const { phone, office, pickupId, otherMonitor, students, forceSync, scanCard } =
    await createRunningFixture();
  await office.reassignService(pickupId, otherMonitor.id);
  const resumeWrites = phone.writeFaults.suspendWrites({ keyPattern: SNAPSHOT_KEYS });
  forceSync();
  await flushPromises();

  const scanning = scanCard(students[0]);
  await flushPromises();
  resumeWrites();

  assert.equal((await scanning).outcome, 'not_assigned');
});

test('a student whom a pull removes keeps the name while the confirm is unsent', async () => {
  const { office, network, students, scanCard, forceSync, getEntry } = await createRunningFixture();
  network.interceptRequests('/ops', dropRequest);
  await scanCard(students[0]);
  await office.setStudentActive(students[0].id, false);

  await forceSync();

  assert.equal(getEntry(students[0]).student.fullName, students[0].fullName);
});

test('no day counts as downloaded before the first successful pull', async () => {
  const { network, signIn, getState } = await createSignedOutFixture();
  network.interceptRequests('/assignments', dropRequest);
  await signIn();
  assert.equal(getState().cachedRange, null);
});

test('today does not count as downloaded after eight days offline', async () => {
  const { phone, restartApp, getState } = await createSignedInFixture();
  phone.disconnectNetwork();
  phone.clock.jumpWallTime(8 * DAY_MS);
  await restartApp();
  assert.equal(isDateInRange(getState().today, getState().cachedRange), false);
});
