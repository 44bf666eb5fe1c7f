import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOfflineFixture, createSignedInFixture } from './phoneFixture.js';

test('a locked keychain fails the load, and a retry loads everything', async () => {
  const { phone, restartApp, getState } = await createOfflineFixture(2);
  phone.keychain.isLocked = true;
  await restartApp();
  assert.equal(phone.client.getState().phase, 'load_failed');

  phone.keychain.isLocked = false;
  await phone.client.load();
  assert.equal(getState().unsentCount, 2);
});

test('a sign-in with a locked keychain fails and replaces no key', async () => {
  const { phone, signIn } = await createSignedInFixture();
  const contents = phone.exportContents();
  phone.keychain.isLocked = true;

  assert.equal((await signIn()).outcome, 'storage_error');
  assert.deepEqual(phone.exportContents(), contents);
});

test('a reinstall that keeps the keychain does not open as the last monitor', async () => {
  const { phone, startSecondPhone } = await createSignedInFixture();
  const { secureStore } = phone.exportContents();

  const { phone: reinstalledPhone } = await startSecondPhone({ contents: { secureStore } });

  assert.equal(reinstalledPhone.client.getState().phase, 'signed_out');
  assert.equal(reinstalledPhone.keychain.valuesByKey.has('tallybus.v1.session'), false);
});

test('a lost key signs the monitor out', async () => {
  const { phone, monitor, restartApp } = await createSignedInFixture();
  phone.keychain.valuesByKey.delete(`tallybus.v1.key.${monitor.id}`);
  await restartApp();
  assert.equal(phone.client.getState().phase, 'signed_out');
});

test('after a lost key, the monitor can work and is told how many ops are unreadable', async () => {
  const { phone, students, restartApp, signIn, scanCard, getState } = await createOfflineFixture(2);
  phone.keychain.valuesByKey.clear();
  await restartApp();
  phone.connectNetwork();

  await signIn();

  assert.equal(getState().unreadableOpCount, 2);
  assert.equal((await scanCard(students[0])).outcome, 'recorded');
});
