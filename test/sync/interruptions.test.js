import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/phone/manualClock.js';
import { createRunningFixture } from './phoneFixture.js';

/** Creates a phone with one accepted scan and `unsentCount` unsent ones, about to sync. */
async function createFixture(unsentCount) {
  const fixture = await createRunningFixture();
  await fixture.scanCard(fixture.students[7]);
  fixture.phone.disconnectNetwork();
  await fixture.recordManyOps(unsentCount);
  fixture.phone.connectNetwork({ isReported: false });
  return fixture;
}

/**
 * Yields a fixture for each point, before and after each write, at which `startOperation` can be
 * killed. Each has been restarted offline.
 */
async function* killAtEveryWrite(unsentCount, startOperation) {
  for (let skipCount = 0; ; skipCount += 1) {
    for (const isApplied of [false, true]) {
      const fixture = await createFixture(unsentCount);
      fixture.phone.writeFaults.killAtWrite({ skipCount, isApplied });
      startOperation(fixture);
      await flushPromises();
      if (fixture.phone.client) {
        assert.ok(skipCount >= 5, `The operation made only ${skipCount} writes`);
        return;
      }
      fixture.phone.disconnectNetwork();
      await fixture.restartApp();
      yield fixture;
    }
  }
}

const startSync = ({ forceSync }) => forceSync();
const startHandover = ({ signIn, otherMonitor }) => signIn(otherMonitor);

test('a kill at any write of a sync keeps every record on the phone', async () => {
  for await (const { getService } of killAtEveryWrite(2, startSync)) {
    assert.equal(getService().counts.confirmed, 3);
  }
});

test('a kill at any write of a sync leaves no record behind after the next sync', async () => {
  for await (const { phone, forceSync } of killAtEveryWrite(2, startSync)) {
    phone.connectNetwork();
    await forceSync();
    const recordTypes = phone.disk.listKeys().map((key) => key.split('/').slice(2, 4).join('/'));
    assert.deepEqual(recordTypes.sort(), ['install', 'snapshot/part', 'snapshot/pointer']);
  }
});

test('a kill at any write of a sign-out keeps everything or nothing', async () => {
  const startSignOut = ({ signOut }) => signOut({ confirmedUnsentCount: 2 });
  for await (const { phone, getService } of killAtEveryWrite(2, startSignOut)) {
    if (phone.account) assert.equal(getService().counts.confirmed, 3);
    else assert.deepEqual(phone.exportContents(), { storage: {}, secureStore: {} });
  }
});

test("a kill at any write of another monitor's sign-in loses no unsent op", async () => {
  for await (const { phone, backend, signIn } of killAtEveryWrite(2, startHandover)) {
    phone.connectNetwork();
    await signIn();
    assert.equal((await backend.listConfirmations()).length, 3);
  }
});

test("a kill at any write of another monitor's sign-in reports no accepted op as held", async () => {
  for await (const { phone } of killAtEveryWrite(0, startHandover)) {
    assert.equal(phone.client.getState().heldOpCount, 0);
  }
});
