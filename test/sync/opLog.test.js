import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/phone/manualClock.js';
import { dropReply } from './interceptedNetwork.js';
import { createRunningFixture, OP_KEYS, SNAPSHOT_KEYS } from './phoneFixture.js';

test('the badge counts only ops without a verdict, also after a restart', async () => {
  const { phone, students, scanCard, restartApp, getState } = await createRunningFixture();
  await scanCard(students[0]);
  phone.disconnectNetwork();
  await scanCard(students[1]);

  assert.equal(getState().unsentCount, 1);
  await restartApp();
  assert.equal(getState().unsentCount, 1);
});

test('an accepted op survives a restart before the next pull', async () => {
  const { phone, students, scanCard, restartApp, getEntry } = await createRunningFixture();
  await scanCard(students[0]);
  phone.disconnectNetwork();
  await restartApp();
  assert.equal(getEntry(students[0]).status, 'confirmed');
});

test('an accepted op and its verdict leave storage with the next pull', async () => {
  const { phone, students, scanCard, forceSync } = await createRunningFixture();
  await scanCard(students[0]);
  assert.equal(phone.disk.listKeys(/\/(op|verdict)\//).length, 2);
  await forceSync();
  assert.deepEqual(phone.disk.listKeys(/\/(op|verdict)\//), []);
});

test('an accepted op stays in the log if the snapshot cannot be stored', async () => {
  const { phone, students, scanCard, forceSync, getEntry } = await createRunningFixture();
  await scanCard(students[0]);
  phone.writeFaults.failWrites({ keyPattern: SNAPSHOT_KEYS });

  await forceSync();

  assert.equal(phone.disk.listKeys(OP_KEYS).length, 1);
  assert.equal(getEntry(students[0]).status, 'confirmed');
});

test('a snapshot requested before a scan does not hide the scan', async () => {
  const { phone, network, students, scanCard, forceSync, getEntry } = await createRunningFixture();
  await scanCard(students[1]);
  const deliverReply = network.withholdReply('/assignments');
  const syncing = forceSync();
  await flushPromises();
  await scanCard(students[0]);
  const shownStatuses = new Set();
  phone.account.subscribe(() => shownStatuses.add(getEntry(students[0]).status));

  deliverReply();
  await syncing;

  assert.deepEqual([...shownStatuses], ['confirmed']);
});

test('an op whose reply was lost shows once when a snapshot already holds it', async () => {
  const { network, students, scanCard, forceSync, getService } = await createRunningFixture();
  network.interceptRequests('/ops', dropReply);
  await scanCard(students[0]);

  await forceSync();

  assert.equal(getService().confirmations.length, 1);
  assert.equal(getService().unsentCount, 1);
});

test('an op whose verdict could not be stored is sent again after a restart', async () => {
  const { phone, network, students, scanCard, restartApp } = await createRunningFixture();
  phone.writeFaults.failWrites({ keyPattern: /\/verdict\// });
  const { op } = await scanCard(students[0]);
  network.takeRequests();

  await restartApp();

  assert.deepEqual(network.takeRequests()[0].body.ops, [op]);
});

test('a rejection that could not be stored is stored by the next pull', async () => {
  const { phone, office, pickupId, students, scanCard, restartApp, getState } =
    await createRunningFixture();
  phone.writeFaults.failWrites({ keyPattern: /\/verdict\// });
  await office.cancelService(pickupId);
  await scanCard(students[0]);

  phone.disconnectNetwork();
  await restartApp();

  assert.equal(getState().unsentCount, 0);
});

test('a failed log cleanup is not a failed sync', async () => {
  const { phone, students, scanCard, forceSync, getState } = await createRunningFixture();
  await scanCard(students[0]);
  phone.writeFaults.failWrites({ keyPattern: OP_KEYS });
  await forceSync();
  assert.equal(getState().failureCode, null);
});

test('a 304 lets accepted ops leave the log', async () => {
  const { phone, network, moveStop, forceSync } = await createRunningFixture();
  await moveStop(1);
  await moveStop(-1);
  let reply;
  network.interceptRequests('/assignments', async (forward) => (reply = await forward()));

  await forceSync();

  assert.equal(reply.status, 304);
  assert.deepEqual(phone.disk.listKeys(OP_KEYS), []);
});
