import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/phone/manualClock.js';
import { dropRequest } from './interceptedNetwork.js';
import {
  awaitWithSync,
  createOfflineFixture,
  createRunningFixture,
  MINUTE_MS,
} from './phoneFixture.js';

/** Creates a fixture with one unsent op, a working network and a retry that is 5 min away. */
async function createBackoffFixture() {
  const fixture = await createOfflineFixture(1);
  await fixture.clock.advanceTime(5000 + 30_000 + 120_000);
  fixture.phone.connectNetwork({ isReported: false });
  return fixture;
}

test('a new op is sent at once and pulls nothing', async () => {
  const { network, students, scanCard } = await createRunningFixture();
  await scanCard(students[0]);
  assert.deepEqual(network.takeRequestPaths(), ['/ops']);
});

test('an idle phone pulls every 60 s', async () => {
  const { clock, network } = await createRunningFixture();
  await clock.advanceTime(3 * MINUTE_MS);
  assert.deepEqual(network.takeIntervalsMs('/assignments'), [60_000, 60_000]);
});

test('retries follow after 5 s, 30 s, 2 min and then every 5 min', async () => {
  const { clock, network, students, scanCard } = await createRunningFixture();
  network.interceptRequests('/ops', dropRequest);
  await scanCard(students[0]);
  await clock.advanceTime(15 * MINUTE_MS);
  assert.deepEqual(network.takeIntervalsMs('/ops'), [5000, 30_000, 120_000, 300_000, 300_000]);
});

test('a successful sync resets the backoff', async () => {
  const { clock, network, moveStop, forceSync } = await createBackoffFixture();
  await forceSync();
  network.takeRequests();

  network.interceptRequests('/ops', dropRequest, 1);
  await moveStop(1);
  await clock.advanceTime(MINUTE_MS);

  assert.deepEqual(network.takeIntervalsMs('/ops'), [5000]);
});

const IMMEDIATE_TRIGGERS = {
  'a reconnect': ({ phone }) => phone.connectNetwork(),
  'entering the foreground': ({ phone }) => phone.enterForeground(),
  'a sign-in': ({ signIn }) => signIn(),
  'pull-to-refresh': ({ forceSync }) => forceSync(),
};

for (const [triggerName, fireTrigger] of Object.entries(IMMEDIATE_TRIGGERS)) {
  test(`${triggerName} skips the backoff`, async () => {
    const fixture = await createBackoffFixture();
    await awaitWithSync(fireTrigger(fixture));
    assert.equal(fixture.getState().unsentCount, 0);
  });
}

test('a new op respects the backoff', async () => {
  const { network, moveStop } = await createBackoffFixture();
  await moveStop(1);
  assert.deepEqual(network.takeRequests(), []);
});

test('the 60 s interval respects the backoff', async () => {
  const { clock, network } = await createBackoffFixture();
  await clock.advanceTime(5 * MINUTE_MS - 1);
  assert.deepEqual(network.takeRequests(), []);
});

test('a retry succeeds although no reconnect was reported', async () => {
  const { clock, getState } = await createBackoffFixture();
  await clock.advanceTime(5 * MINUTE_MS);
  assert.equal(getState().unsentCount, 0);
});

test('if the first sync after a reconnect fails, the next follows after 5 s', async () => {
  const { phone, clock, network } = await createBackoffFixture();
  network.interceptRequests('/ops', dropRequest, 1);
  phone.connectNetwork();
  await clock.advanceTime(MINUTE_MS);
  assert.deepEqual(network.takeIntervalsMs('/ops'), [5000]);
});

test('triggers during a sync start one further sync after it', async () => {
  const { phone, network, students, scanCard } = await createRunningFixture();
  const deliverReply = network.withholdReply('/ops');
  await scanCard(students[0]);

  phone.enterForeground();
  phone.connectNetwork();
  await flushPromises();
  assert.deepEqual(network.takeRequestPaths(), ['/ops']);

  deliverReply();
  await flushPromises();
  assert.deepEqual(network.takeRequestPaths(), ['/assignments']);
});

test('a closed client sends nothing', async () => {
  const { phone, clock, network } = await createBackoffFixture();
  await phone.client.close();
  phone.enterForeground();
  await clock.advanceTime(10 * MINUTE_MS);
  assert.deepEqual(network.takeRequests(), []);
});
