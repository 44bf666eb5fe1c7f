import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dropReply, dropRequest } from './interceptedNetwork.js';
import { awaitWithSync, createOfflineFixture, createRunningFixture } from './phoneFixture.js';

test('a rejected confirm shows with its time and reason, never as pending', async () => {
  const { phone, clock, office, pickupId, students, scanCard, getEntry } =
    await createRunningFixture();
  await clock.advanceTime(1000);
  await office.cancelService(pickupId);
  const shownStatuses = new Set();
  phone.account.subscribe(() => shownStatuses.add(getEntry(students[0]).status));

  const { op } = await scanCard(students[0]);

  const { createdAt, reason } = getEntry(students[0]).rejection;
  assert.deepEqual([...shownStatuses], ['confirmed', 'rejected']);
  assert.deepEqual([createdAt, reason], [op.createdAt, 'service_cancelled']);
});

test('a rejection survives a restart before any pull lists it', async () => {
  const { office, network, pickupId, students, scanCard, restartApp, getEntry } =
    await createRunningFixture();
  network.interceptRequests('/assignments', dropRequest);
  await office.cancelService(pickupId);
  await scanCard(students[0]);
  network.interceptRequests('/ops', dropRequest);

  await restartApp();

  assert.equal(getEntry(students[0]).status, 'rejected');
});

test('a pull shows a rejection whose verdict was lost', async () => {
  const { office, network, pickupId, students, scanCard, forceSync, getEntry } =
    await createRunningFixture();
  network.interceptRequests('/ops', dropReply);
  await office.cancelService(pickupId);
  await scanCard(students[0]);

  await forceSync();

  assert.equal(getEntry(students[0]).status, 'rejected');
});

test('rejections give one event for each service and reason, across batches', async () => {
  const { phone, office, pickupId, dropoffId, otherMonitor, events, endService, startService } =
    await createOfflineFixture(250);
  await endService();
  await startService(dropoffId);
  await office.cancelService(pickupId);
  await office.reassignService(dropoffId, otherMonitor.id);

  await awaitWithSync(phone.connectNetwork());

  assert.deepEqual(
    events
      .filter(({ type }) => type === 'ops_rejected')
      .map(({ routeName, reason, opCount }) => [routeName, reason, opCount]),
    [
      ['Harbor AM', 'service_cancelled', 251],
      ['Harbor PM', 'not_assigned', 1],
    ],
  );
});

test('an undone rejection shows as undone before and after the undo is sent', async () => {
  const { phone, office, students, scanCard, undoRecord, getState } = await createRunningFixture();
  await office.setStudentActive(students[0].id, false);
  const { op } = await scanCard(students[0]);
  phone.disconnectNetwork();

  await undoRecord(op.id);
  assert.equal(getState().rejections[0].voided, true);

  await awaitWithSync(phone.connectNetwork());
  assert.equal(getState().rejections[0].voided, true);
});

test('a rejection keeps its names after the service and the student have left', async () => {
  const { office, pickupId, otherMonitor, students, scanCard, restartApp, getState, getService } =
    await createRunningFixture();
  await office.reassignService(pickupId, otherMonitor.id);
  await office.setStudentActive(students[0].id, false);
  await scanCard(students[0]);

  await restartApp();

  assert.equal(getService(), undefined);
  assert.equal(getState().studentsById.has(students[0].id), false);
  assert.deepEqual(getState().rejections[0].labels, {
    routeName: 'Harbor AM',
    studentName: students[0].fullName,
    stopName: 'Birch Lane',
  });
});

test('the names kept with an op are not sent', async () => {
  const { network, students, scanCard } = await createRunningFixture();
  await scanCard(students[0]);
  const [op] = network.takeRequests()[0].body.ops;
  assert.deepEqual(Object.keys(op), ['id', 'type', 'createdAt', 'payload']);
  assert.deepEqual(Object.keys(op.payload), ['serviceId', 'studentId', 'stopId', 'kind', 'method']);
});
