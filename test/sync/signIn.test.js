import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIds } from '../support/apiFixture.js';
import { replyWith } from './interceptedNetwork.js';
import {
  awaitWithSync,
  createOfflineFixture,
  createSignedOutFixture,
  MINUTE_MS,
  SNAPSHOT_KEYS,
} from './phoneFixture.js';

async function createExpiredFixture() {
  const fixture = await createOfflineFixture(2);
  await fixture.office.expireSessions();
  await awaitWithSync(fixture.phone.connectNetwork());
  fixture.network.takeRequests();
  return fixture;
}

async function createDisabledFixture() {
  const fixture = await createOfflineFixture(2);
  await fixture.office.setMonitorActive(fixture.monitor.id, false);
  await awaitWithSync(fixture.phone.connectNetwork());
  return fixture;
}

async function assertOpsReachedServer({ backend, unsentOps }) {
  assert.deepEqual(listIds(await backend.listConfirmations()).sort(), listIds(unsentOps).sort());
}

test('a wrong password is reported and stores nothing', async () => {
  const { phone, monitor, signIn } = await createSignedOutFixture();
  assert.equal((await signIn({ ...monitor, password: 'wrong' })).outcome, 'wrong_credentials');
  assert.deepEqual(phone.exportContents(), { storage: {}, secureStore: {} });
});

test('a disabled account cannot sign in', async () => {
  const { office, monitor, signIn } = await createSignedOutFixture();
  await office.setMonitorActive(monitor.id, false);
  assert.equal((await signIn()).outcome, 'account_disabled');
});

test('an expired session is reported and holds the queue', async () => {
  const { clock, network, getState } = await createExpiredFixture();
  await clock.advanceTime(10 * MINUTE_MS);
  assert.deepEqual([getState().isSessionExpired, getState().unsentCount], [true, 2]);
  assert.equal(network.takeRequestPaths().includes('/ops'), false);
});

test('the monitor keeps working while the session is expired', async () => {
  const { students, scanCard } = await createExpiredFixture();
  assert.equal((await scanCard(students[2])).outcome, 'recorded');
});

test('signing in again sends the held queue', async () => {
  const fixture = await createExpiredFixture();
  await fixture.signIn();
  assert.equal(fixture.getState().isSessionExpired, false);
  await assertOpsReachedServer(fixture);
});

test('the queue resumes with the first sync in which the token is accepted again', async () => {
  const fixture = await createOfflineFixture(2);
  fixture.network.interceptRequests('/ops', replyWith(401, '{"error":"session_expired"}'), 1);
  fixture.phone.connectNetwork();
  await fixture.clock.advanceTime(5000);
  await assertOpsReachedServer(fixture);
});

test('a disabled account loses its snapshot and token and keeps its ops', async () => {
  const { phone } = await createDisabledFixture();
  assert.deepEqual(phone.client.getState(), {
    phase: 'signed_out',
    account: null,
    heldOpCount: 2,
    isAccountDisabled: true,
  });
  assert.deepEqual(phone.disk.listKeys(SNAPSHOT_KEYS), []);
  assert.equal(phone.keychain.valuesByKey.has('tallybus.v1.session'), false);
});

test('the ops of a disabled account are sent once it is enabled and signed in', async () => {
  const fixture = await createDisabledFixture();
  await fixture.office.setMonitorActive(fixture.monitor.id, true);
  await fixture.signIn();
  await assertOpsReachedServer(fixture);
});

test('a disabled account is noticed while the session is expired', async () => {
  const { phone, clock, office, monitor } = await createExpiredFixture();
  await office.setMonitorActive(monitor.id, false);
  await clock.advanceTime(5 * MINUTE_MS);
  assert.equal(phone.client.getState().isAccountDisabled, true);
});
