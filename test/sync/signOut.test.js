import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/phone/manualClock.js';
import {
  createOfflineFixture,
  createRunningFixture,
  MINUTE_MS,
  SNAPSHOT_KEYS,
} from './phoneFixture.js';

const EMPTY_CONTENTS = { storage: {}, secureStore: {} };

test('sign-out first sends the queue, ignoring the backoff', async () => {
  const { phone, backend, signOut } = await createOfflineFixture(2);
  phone.connectNetwork({ isReported: false });
  assert.equal((await signOut()).outcome, 'signed_out');
  assert.equal((await backend.listConfirmations()).length, 2);
});

test('sign-out with unsent ops reports their count and deletes nothing', async () => {
  const { phone, signOut } = await createOfflineFixture(2);
  const contents = phone.exportContents();
  assert.deepEqual(await signOut(), { outcome: 'has_unsent_ops', unsentCount: 2 });
  assert.deepEqual(phone.exportContents(), contents);
});

test('a confirmed sign-out deletes everything', async () => {
  const { phone, signOut } = await createOfflineFixture(2);
  await signOut({ confirmedUnsentCount: 2 });
  assert.equal(phone.client.getState().phase, 'signed_out');
  assert.deepEqual(phone.exportContents(), EMPTY_CONTENTS);
});

test('an op recorded after the warning causes a new warning', async () => {
  const { moveStop, signOut } = await createOfflineFixture(2);
  const [, result] = await Promise.all([moveStop(1), signOut({ confirmedUnsentCount: 2 })]);
  assert.deepEqual(result, { outcome: 'has_unsent_ops', unsentCount: 3 });
});

test('sign-out deletes the key before any data', async () => {
  const { phone, monitor, signOut } = await createRunningFixture();
  phone.writeFaults.killAtWrite({ keyPattern: /^tallybus\// });

  signOut();
  await flushPromises();

  assert.notDeepEqual(phone.disk.listKeys(SNAPSHOT_KEYS), []);
  assert.equal(phone.keychain.valuesByKey.has(`tallybus.v1.key.${monitor.id}`), false);
});

test('a sign-out that cannot be stored leaves the monitor signed in', async () => {
  const { phone, signOut, getState } = await createOfflineFixture(2);
  phone.writeFaults.failWrites();
  assert.equal((await signOut({ confirmedUnsentCount: 2 })).outcome, 'storage_error');
  assert.equal(getState().unsentCount, 2);
});

test('a scan is refused after a sign-out whose write was applied but reported failure', async () => {
  const { phone, students, scanCard, signOut } = await createRunningFixture();
  const sessionWrite = { keyPattern: /session/, isApplied: true };
  const resumeWrites = phone.writeFaults.suspendWrites(sessionWrite);
  signOut();
  await flushPromises();

  const scanning = scanCard(students[0]);
  resumeWrites(new Error('Injected keychain failure'));

  assert.equal((await scanning).outcome, 'write_failed');
});

test('nobody can sign in until a failed deletion has been completed', async () => {
  const { phone, signIn, signOut } = await createRunningFixture();
  phone.writeFaults.failWrites({ keyPattern: SNAPSHOT_KEYS });
  await signOut();
  assert.equal((await signIn()).outcome, 'storage_error');

  await phone.client.load();
  assert.equal((await signIn()).outcome, 'signed_in');
});

for (const path of ['/ops', '/assignments']) {
  test(`a reply to ${path} that arrives after sign-out writes nothing`, async () => {
    const { phone, clock, network, moveStop, forceSync, signOut } = await createRunningFixture();
    const deliverReply = network.withholdReply(path);
    await moveStop(1);
    forceSync();
    await flushPromises();

    await signOut({ confirmedUnsentCount: 1 });
    deliverReply();
    await clock.advanceTime(10 * MINUTE_MS);

    assert.deepEqual(phone.exportContents(), EMPTY_CONTENTS);
  });
}

test('a snapshot write in progress at sign-out leaves nothing behind', async () => {
  const { phone, moveStop, forceSync, signOut } = await createRunningFixture();
  await moveStop(1);
  const resumeWrites = phone.writeFaults.suspendWrites({ keyPattern: SNAPSHOT_KEYS });
  forceSync();
  await flushPromises();

  const signingOut = signOut();
  await flushPromises();
  resumeWrites();
  await signingOut;

  assert.deepEqual(phone.exportContents(), EMPTY_CONTENTS);
});

test('an action on a screen that outlives the sign-out is refused', async () => {
  const { phone, pickupId, signOut } = await createRunningFixture();
  const { account } = phone;
  await signOut();
  assert.equal((await account.moveStop(pickupId, 1)).outcome, 'write_failed');
  assert.deepEqual(phone.exportContents(), EMPTY_CONTENTS);
});
