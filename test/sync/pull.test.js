import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/calendar.js';
import { listIds, TODAY, toInstant } from '../support/apiFixture.js';
import { dropRequest } from './interceptedNetwork.js';
import {
  createOfflineFixture,
  createRunningFixture,
  createSignedInFixture,
  MINUTE_MS,
} from './phoneFixture.js';

test('a sync pushes, then pulls', async () => {
  const { phone, network, forceSync } = await createOfflineFixture(1);
  phone.connectNetwork({ isReported: false });
  await forceSync();
  assert.deepEqual(network.takeRequestPaths(), ['/ops', '/assignments']);
});

test('a pull covers seven days on each side of today', async () => {
  const { network, forceSync } = await createSignedInFixture();
  await forceSync();
  assert.equal(network.takeRequests()[0].search, '?from=2026-10-07&to=2026-10-21');
});

test('a pull sends the stored ETag, also after a restart', async () => {
  const { network, restartApp } = await createSignedInFixture();
  await restartApp();
  assert.match(network.takeRequests()[0].headers['If-None-Match'], /^W\/".+"$/);
});

test('a 304 updates the last sync time and rewrites only the pointer', async () => {
  const { phone, clock, monitor, getState } = await createSignedInFixture();
  phone.disk.writeLog.length = 0;

  await clock.advanceTime(MINUTE_MS);

  assert.equal(getState().lastSyncAt, toInstant('07:01'));
  assert.deepEqual(
    phone.disk.writeLog.map(({ key }) => key),
    [`tallybus/${monitor.id}/snapshot/pointer`],
  );
});

test('a rejected op causes a pull', async () => {
  const { office, network, pickupId, students, scanCard } = await createRunningFixture();
  await office.cancelService(pickupId);
  await scanCard(students[0]);
  assert.deepEqual(network.takeRequestPaths(), ['/ops', '/assignments']);
});

test('a failed push does not stop the pull', async () => {
  const { office, network, dropoffId, moveStop, forceSync, getService } =
    await createRunningFixture();
  network.interceptRequests('/ops', dropRequest);
  await moveStop(1);
  await office.cancelService(dropoffId);

  await forceSync();

  assert.equal(getService(dropoffId).status, 'cancelled');
});

test('requests refuse redirects, cookies and caching', async () => {
  const { network, forceSync } = await createSignedInFixture();
  await forceSync();
  const [{ redirect, credentials, headers }] = network.takeRequests();
  assert.deepEqual(
    [redirect, credentials, headers['Cache-Control']],
    ['error', 'omit', 'no-store'],
  );
});

test('a page of older history is downloaded without being stored', async () => {
  const date = addDays(TODAY, -10);
  const { phone, extraServiceIds } = await createSignedInFixture({ extraServices: [{ date }] });
  const contents = phone.exportContents();

  const page = await phone.account.fetchHistoryPage({ from: date, to: date });

  assert.deepEqual(listIds(page.services), extraServiceIds);
  assert.deepEqual(phone.exportContents(), contents);
});
