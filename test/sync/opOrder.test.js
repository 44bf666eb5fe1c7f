import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIds, toInstant } from '../support/apiFixture.js';
import { replyWith } from './interceptedNetwork.js';
import { createRunningFixture, HOUR_MS, MINUTE_MS } from './phoneFixture.js';

test('ops are sent in the order of recording, across restarts', async () => {
  const { phone, network, recordManyOps, moveStop, restartApp, forceSync } =
    await createRunningFixture();
  phone.disconnectNetwork();
  const ops = await recordManyOps(12);
  await restartApp();
  ops.push((await moveStop(1)).op);
  await restartApp();

  phone.connectNetwork();
  await forceSync();

  assert.deepEqual(network.takeRequests()[0].body.ops, ops);
});

test('createdAt is corrected by the last server time, also after a restart offline', async () => {
  const { phone, clock, students, forceSync, restartApp, scanCard } = await createRunningFixture();
  phone.clock.jumpWallTime(3 * HOUR_MS);
  await forceSync();
  phone.disconnectNetwork();
  await restartApp();
  await clock.advanceTime(10 * MINUTE_MS);

  assert.equal((await scanCard(students[0])).op.createdAt, toInstant('07:10'));
});

test('createdAt increases when the clock jumps backwards', async () => {
  const { phone, clock, students, scanCard, moveStop } = await createRunningFixture();
  phone.disconnectNetwork();
  await clock.advanceTime(1000);
  const first = await scanCard(students[0]);

  phone.clock.jumpWallTime(-HOUR_MS);

  assert.ok((await moveStop(1)).op.createdAt > first.op.createdAt);
});

test('createdAt is later than that of an op that has left the log', async () => {
  const { phone, clock, moveStop, forceSync } = await createRunningFixture();
  await clock.advanceTime(1000);
  const first = await moveStop(1);
  await forceSync();

  phone.clock.jumpWallTime(-HOUR_MS);

  assert.ok((await moveStop(1)).op.createdAt > first.op.createdAt);
});

test('a record made on a slow clock replaces a known record from another phone', async () => {
  const { phone, clock, students, startSecondPhone, forceSync, scanCard, getEntry } =
    await createRunningFixture();
  const secondPhone = await startSecondPhone();
  await secondPhone.signIn();
  await clock.advanceTime(1000);
  await secondPhone.markAbsent(students[0]);
  await forceSync();

  phone.clock.jumpWallTime(-HOUR_MS);
  await scanCard(students[0]);
  await forceSync();

  assert.equal(getEntry(students[0]).status, 'confirmed');
});

test('a reply read after a long suspension does not set the clock back', async () => {
  const { phone, clock, network, students, forceSync, scanCard } = await createRunningFixture();
  const deliverReply = network.withholdReply('/assignments');
  const syncing = forceSync();
  await clock.advanceTime(0);

  phone.clock.jumpWallTime(2 * HOUR_MS);
  phone.disconnectNetwork();
  deliverReply();
  await syncing;

  assert.equal((await scanCard(students[0])).op.createdAt, toInstant('09:00'));
});

test('ops that cancel each other out are all sent', async () => {
  const { phone, network, students, scanCard, undoRecord, moveStop, forceSync } =
    await createRunningFixture();
  phone.disconnectNetwork();
  await undoRecord((await scanCard(students[0])).op.id);
  await moveStop(1);
  await moveStop(-1);

  phone.connectNetwork();
  await forceSync();

  assert.deepEqual(
    network.takeRequests()[0].body.ops.map(({ type }) => type),
    ['confirm', 'void', 'set_stop', 'set_stop'],
  );
});

test('an op is still sent after eight hours of failed attempts', async () => {
  const { backend, clock, network, students, scanCard } = await createRunningFixture();
  network.interceptRequests('/ops', replyWith(500, ''));
  const { op } = await scanCard(students[0]);
  await clock.advanceTime(8 * HOUR_MS);

  network.clearInterceptors();
  await clock.advanceTime(5 * MINUTE_MS);

  assert.deepEqual(listIds(await backend.listConfirmations()), [op.id]);
});
