import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/calendar.js';
import { DAY_MS, TODAY } from '../support/apiFixture.js';
import { createRunningFixture, createSignedInFixture, OP_KEYS } from './phoneFixture.js';

const TOMORROW_SERVICE = { extraServices: [{ date: addDays(TODAY, 1) }] };

function buildEvent(kind, routeName) {
  return { type: 'assignment_changed', kind, routeName };
}

test('a service added today is announced', async () => {
  const { office, district, monitor, events, forceSync } = await createSignedInFixture();
  await office.reassignService(district.services[2].id, monitor.id);
  await forceSync();
  assert.deepEqual(events, [buildEvent('added', 'Summit AM')]);
});

test('a service cancelled today is announced once', async () => {
  const { office, pickupId, events, forceSync, restartApp } = await createSignedInFixture();
  await office.cancelService(pickupId);
  await forceSync();
  await restartApp();
  assert.deepEqual(events, [buildEvent('cancelled', 'Harbor AM')]);
});

test('a service reassigned today is announced', async () => {
  const { office, pickupId, otherMonitor, events, forceSync } = await createSignedInFixture();
  await office.reassignService(pickupId, otherMonitor.id);
  await forceSync();
  assert.deepEqual(events, [buildEvent('reassigned', 'Harbor AM')]);
});

test('a change is announced even if the log cleanup of its pull fails', async () => {
  const { phone, office, dropoffId, events, moveStop, forceSync } = await createRunningFixture();
  await moveStop(1);
  await office.cancelService(dropoffId);
  phone.writeFaults.failWrites({ keyPattern: OP_KEYS });
  await forceSync();
  assert.deepEqual(events, [buildEvent('cancelled', 'Harbor PM')]);
});

test("the first pull and the monitor's own actions announce nothing", async () => {
  const { events, endService, forceSync } = await createRunningFixture();
  await endService();
  await forceSync();
  assert.deepEqual(events, []);
});

test('a change on another day announces nothing', async () => {
  const { office, extraServiceIds, events, forceSync } =
    await createSignedInFixture(TOMORROW_SERVICE);
  await office.cancelService(extraServiceIds[0]);
  await forceSync();
  assert.deepEqual(events, []);
});

test('the start of a new day announces nothing', async () => {
  const { clock, events, moveStop, forceSync } = await createRunningFixture(TOMORROW_SERVICE);
  await moveStop(1);
  clock.jumpWallTime(DAY_MS);
  await forceSync();
  assert.deepEqual(events, []);
});
