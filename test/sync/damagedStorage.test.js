import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_READABLE_VALUE_BYTES } from '../support/phone/asyncStorage.js';
import { createOfflineFixture, createRunningFixture, OP_KEYS } from './phoneFixture.js';

const VALUE_CORRUPTIONS = {
  'is truncated': (value) => value.slice(0, -8),
  'has an unknown format version': (value) => value.replace('v1:', 'v9:'),
  'fails on read': () => 'x'.repeat(MAX_READABLE_VALUE_BYTES + 1),
};

for (const [description, corruptValue] of Object.entries(VALUE_CORRUPTIONS)) {
  test(`an op record that ${description} is counted, and the rest load`, async () => {
    const { phone, restartApp, getState } = await createOfflineFixture(3);
    const key = phone.disk.listKeys(OP_KEYS)[1];
    phone.disk.setValue(key, corruptValue(phone.disk.getEntries()[key]));

    await restartApp();

    assert.deepEqual([getState().unreadableOpCount, getState().unsentCount], [1, 2]);
  });
}

test('an unreadable op record is neither overwritten nor removed', async () => {
  const { phone, students, restartApp, scanCard, forceSync } = await createOfflineFixture(1);
  const [key] = phone.disk.listKeys(OP_KEYS);
  phone.disk.setValue(key, 'corrupt');
  phone.connectNetwork({ isReported: false });

  await restartApp();
  await scanCard(students[1]);
  await forceSync();

  assert.equal(phone.disk.getEntries()[key], 'corrupt');
});

test('the ops of an unreadable verdict record are sent again', async () => {
  const { phone, network, students, scanCard, restartApp } = await createRunningFixture();
  const { op } = await scanCard(students[0]);
  phone.disk.setValue(phone.disk.listKeys(/\/verdict\//)[0], 'corrupt');
  network.takeRequests();

  await restartApp();

  assert.deepEqual(network.takeRequests()[0].body.ops, [op]);
});

for (const recordName of ['pointer', 'part']) {
  test(`an unreadable snapshot ${recordName} is reported until a pull replaces it`, async () => {
    const { phone, restartApp, forceSync, getState, getService } = await createOfflineFixture(2);
    phone.disk.setValue(phone.disk.listKeys(new RegExp(`/snapshot/${recordName}`))[0], 'corrupt');

    await restartApp();
    assert.deepEqual([getState().isSnapshotUnreadable, getState().unsentCount], [true, 2]);

    phone.connectNetwork();
    await forceSync();
    assert.deepEqual([getState().isSnapshotUnreadable, getService().counts.confirmed], [false, 2]);
  });
}

test('storage that cannot be read fails the load, and a retry loads everything', async () => {
  const { phone, restartApp, getState } = await createOfflineFixture(2);
  phone.disk.isReadable = false;
  await restartApp();
  assert.equal(phone.client.getState().phase, 'load_failed');

  phone.disk.isReadable = true;
  await phone.client.load();
  assert.equal(getState().unsentCount, 2);
});
