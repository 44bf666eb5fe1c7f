import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIds } from '../support/apiFixture.js';
import { createOfflineFixture, createRunningFixture, MINUTE_MS } from './phoneFixture.js';

/** The first monitor has two unsent ops when the second signs in. */
async function createHandoverFixture() {
  const fixture = await createOfflineFixture(2);
  fixture.phone.connectNetwork({ isReported: false });
  await fixture.signIn(fixture.otherMonitor);
  return fixture;
}

test("another monitor's sign-in deletes the first monitor's snapshot", async () => {
  const { phone, monitor, district, getState } = await createHandoverFixture();
  assert.deepEqual(phone.disk.listKeys(new RegExp(`${monitor.id}/snapshot/`)), []);
  assert.deepEqual(listIds(getState().services), [district.services[2].id]);
});

test("the first monitor's ops are reported as held, and are not sent", async () => {
  const { phone, backend, clock, restartApp, getState } = await createHandoverFixture();
  await restartApp();
  await clock.advanceTime(10 * MINUTE_MS);
  assert.deepEqual([phone.client.getState().heldOpCount, getState().unsentCount], [2, 0]);
  assert.equal((await backend.listLedger()).filter(({ type }) => type === 'confirm').length, 0);
});

test('each monitor has a separate encryption key', async () => {
  const { phone, district } = await createHandoverFixture();
  const keys = district.monitors.map(({ id }) =>
    phone.keychain.valuesByKey.get(`tallybus.v1.key.${id}`),
  );
  assert.equal(new Set(keys.filter(Boolean)).size, 2);
});

test("held ops survive the other monitor's sign-out", async () => {
  const { phone, signOut } = await createHandoverFixture();
  assert.equal((await signOut()).outcome, 'signed_out');
  assert.equal(phone.client.getState().heldOpCount, 2);
});

test('held ops are sent when their owner returns', async () => {
  const { phone, backend, monitor, signIn } = await createHandoverFixture();
  await signIn(monitor);
  assert.equal((await backend.listConfirmations()).length, 2);
  assert.equal(phone.client.getState().heldOpCount, 0);
});

test('a monitor with nothing unsent leaves no data when another signs in', async () => {
  const { phone, monitor, otherMonitor, students, scanCard, signIn } = await createRunningFixture();
  await scanCard(students[0]);
  await signIn(otherMonitor);
  assert.equal(JSON.stringify(phone.exportContents()).includes(monitor.id), false);
});

test("a failed deletion of the first monitor's data reports no accepted op as held", async () => {
  const { phone, monitor, otherMonitor, students, scanCard, signIn } = await createRunningFixture();
  await scanCard(students[0]);
  phone.writeFaults.failWrites({ keyPattern: new RegExp(monitor.id), count: Infinity });
  assert.equal((await signIn(otherMonitor)).outcome, 'signed_in');
  assert.equal(phone.client.getState().heldOpCount, 0);
});

test('after a failed session write, a restart does not change who is signed in', async () => {
  const { phone, otherMonitor, signIn, restartApp } = await createRunningFixture();
  phone.writeFaults.failWrites({ keyPattern: /session/, isApplied: true });
  await signIn(otherMonitor);
  const { monitor } = phone.account;
  await restartApp();
  assert.deepEqual(phone.account.monitor, monitor);
});
