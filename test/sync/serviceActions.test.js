import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../support/apiFixture.js';
import { createRunningFixture, createSignedInFixture } from './phoneFixture.js';

test('scanning a confirmed student records nothing', async () => {
  const { students, scanCard, getService } = await createRunningFixture();
  await scanCard(students[0]);
  assert.equal((await scanCard(students[0])).outcome, 'already_recorded');
  assert.equal(getService().confirmations.length, 1);
});

test('an unknown card records nothing', async () => {
  const { scanCard, network } = await createRunningFixture();
  assert.equal((await scanCard({ qrToken: 'no-such-token' })).outcome, 'unknown_code');
  assert.deepEqual(network.takeRequests(), []);
});

const CONFIRM_ACTIONS = {
  scan: ({ phone, pickupId }, student) => phone.account.scanCode(pickupId, student.qrToken),
  manual: ({ phone, pickupId }, student) => phone.account.confirmStudent(pickupId, student.id),
};

for (const [method, confirmStudent] of Object.entries(CONFIRM_ACTIONS)) {
  test(`a ${method} confirmation replaces an absence`, async () => {
    const fixture = await createRunningFixture();
    await fixture.markAbsent(fixture.students[0]);

    await confirmStudent(fixture, fixture.students[0]);

    assert.deepEqual(
      fixture.getService().confirmations.map((row) => [row.kind, row.method, row.voided]),
      [
        ['absent', 'manual', true],
        ['boarded', method, false],
      ],
    );
  });

  test(`a ${method} confirmation at another stop names the assigned stop`, async () => {
    const fixture = await createRunningFixture();
    const [currentStop, assignedStop] = fixture.getService().route.stops;

    const { op, assignedStopName } = await confirmStudent(fixture, fixture.students[3]);

    assert.equal(op.payload.stopId, currentStop.id);
    assert.equal(assignedStopName, assignedStop.name);
  });
}

test('an absence gets the assigned stop', async () => {
  const { students, markAbsent, getEntry } = await createRunningFixture();
  const { op, assignedStopName } = await markAbsent(students[3]);
  assert.equal(op.payload.stopId, getEntry(students[3]).assignedStop.id);
  assert.equal(assignedStopName, null);
});

test('a scan on a drop-off route records the student as dropped', async () => {
  const { phone, dropoffId, students, startService } = await createSignedInFixture();
  await startService(dropoffId);
  const { op } = await phone.account.scanCode(dropoffId, students[0].qrToken);
  assert.equal(op.payload.kind, 'dropped');
});

test('an undo makes the student pending and keeps the voided record', async () => {
  const { students, scanCard, undoRecord, getEntry, getService } = await createRunningFixture();
  const { op } = await scanCard(students[0]);
  await undoRecord(op.id);
  assert.equal(getEntry(students[0]).status, 'pending');
  assert.equal(getService().confirmations[0].voided, true);
});

test('Previous at the first stop records nothing', async () => {
  const { moveStop } = await createRunningFixture();
  assert.equal((await moveStop(-1)).outcome, 'already_recorded');
});

test('a scan before Start is refused', async () => {
  const { students, scanCard } = await createSignedInFixture();
  assert.equal((await scanCard(students[0])).outcome, 'service_not_started');
});

test('a scan after End is refused', async () => {
  const { students, scanCard, endService } = await createRunningFixture();
  await endService();
  assert.equal((await scanCard(students[0])).outcome, 'service_completed');
});

test('a second service cannot start while one is in progress', async () => {
  const { dropoffId, startService } = await createRunningFixture();
  assert.equal((await startService(dropoffId)).outcome, 'another_in_progress');
});

test('a service stays in progress after its date has left the cached range', async () => {
  const { clock, pickupId, forceSync, getState } = await createRunningFixture();
  clock.jumpWallTime(20 * DAY_MS);
  await forceSync();
  assert.equal(getState().today, '2026-11-03');
  assert.equal(getState().activeService.id, pickupId);
});
