import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { mock, test } from 'node:test';
import { flushPromises } from '../support/phone/manualClock.js';
import { createRunningFixture, OP_KEYS, SNAPSHOT_KEYS } from './phoneFixture.js';

test('each action is exactly one write, under a key of its own', async () => {
  const fixture = await createRunningFixture();
  const { phone, students } = fixture;
  phone.disconnectNetwork();
  phone.disk.writeLog.length = 0;

  const { op } = await fixture.scanCard(students[0]);
  await fixture.undoRecord(op.id);
  await fixture.markAbsent(students[1]);
  await fixture.moveStop(1);
  await fixture.endService();
  await fixture.startService(fixture.dropoffId);

  const writtenKeys = phone.disk.writeLog.map(({ key }) => key);
  assert.equal(writtenKeys.length, 6);
  assert.deepEqual(writtenKeys, phone.disk.listKeys(OP_KEYS));
});

test('a scan writes less than 1 KB with 2,000 ops queued', async (testContext) => {
  const { phone, students, recordManyOps, scanCard } = await createRunningFixture();
  phone.disconnectNetwork();
  await recordManyOps(2000);
  phone.disk.writeLog.length = 0;

  const { outcome } = await scanCard(students[0]);

  const byteCount = Buffer.byteLength(phone.disk.writeLog.flatMap(Object.values).join(''));
  testContext.diagnostic(`${byteCount} bytes`);
  assert.equal(outcome, 'recorded');
  assert.ok(byteCount < 1024);
});

test('a scan shows no result until its write has resolved', async () => {
  const { phone, students, scanCard, getEntry } = await createRunningFixture();
  const resumeWrites = phone.writeFaults.suspendWrites({ keyPattern: OP_KEYS, isApplied: true });
  const onResult = mock.fn();

  const scanning = scanCard(students[0]).then(onResult);
  await flushPromises();
  await flushPromises();
  assert.equal(onResult.mock.callCount(), 0);
  assert.equal(getEntry(students[0]).status, 'pending');

  resumeWrites();
  await scanning;
  assert.equal(getEntry(students[0]).status, 'confirmed');
});

test('a scan does not wait for a snapshot that is being stored', async () => {
  const { phone, students, scanCard, forceSync, getEntry } = await createRunningFixture();
  await scanCard(students[0]);
  const resumeWrites = phone.writeFaults.suspendWrites({ keyPattern: SNAPSHOT_KEYS });
  const syncing = forceSync();
  await flushPromises();

  assert.equal((await scanCard(students[1])).outcome, 'recorded');

  resumeWrites();
  await syncing;
  assert.equal(getEntry(students[1]).status, 'confirmed');
});

for (const [timing, isApplied] of Object.entries({ before: false, after: true })) {
  test(`a write that fails ${timing} reaching the disk records nothing`, async () => {
    const { phone, students, scanCard, restartApp, getEntry } = await createRunningFixture();
    phone.writeFaults.failWrites({ isApplied });

    assert.equal((await scanCard(students[0])).outcome, 'write_failed');
    assert.equal(getEntry(students[0]).status, 'pending');
    await restartApp();
    assert.equal(getEntry(students[0]).status, 'pending');
  });
}

test('the next action overwrites a failed op that could not be removed', async () => {
  const { phone, students, endService, scanCard, restartApp, getService } =
    await createRunningFixture();
  phone.writeFaults.failWrites({ isApplied: true });
  phone.writeFaults.failWrites({ isApplied: false });
  assert.equal((await endService()).outcome, 'write_failed');

  await scanCard(students[0]);
  await restartApp();

  assert.equal(getService().status, 'in_progress');
});

test('two simultaneous scans of one card record it once', async () => {
  const { students, scanCard } = await createRunningFixture();
  const results = await Promise.all([scanCard(students[0]), scanCard(students[0])]);
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ['recorded', 'already_recorded'],
  );
});

test('two simultaneous presses of Next move two stops', async () => {
  const { moveStop, getService } = await createRunningFixture();
  await Promise.all([moveStop(1), moveStop(1)]);
  assert.equal(getService().currentStop.order, 3);
});

test('no account exists until storage has loaded', async () => {
  const { phone } = await createRunningFixture();
  const loading = phone.restartApp();
  assert.deepEqual([phone.client.getState().phase, phone.account], ['loading', null]);
  await loading;
  assert.equal(phone.client.getState().phase, 'signed_in');
});
