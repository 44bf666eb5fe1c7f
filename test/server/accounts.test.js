import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { postLogin } from '../support/apiCaller.js';
import { assertError, DAY_MS, toInstant } from '../support/apiFixture.js';
import { createServerFixture, holdTransaction, waitForBlockedConnections } from './fixtures.js';

const RESET_PASSWORDS = `update auth_users set password_hash = hash_password('new-password')`;

/** Fails logins until one is throttled. Returns `{ failureCount, retryAfterSeconds }`. */
async function failUntilThrottled(backend, login) {
  for (let failureCount = 0; failureCount < 10; failureCount += 1) {
    const { status, headers } = await postLogin(backend, login, 'wrong');
    if (status === 429)
      return { failureCount, retryAfterSeconds: Number(headers.get('retry-after')) };
  }
  assert.fail('No login was throttled');
}

test('an account created in the console signs in with its generated password', async (t) => {
  const { backend } = await createServerFixture(t);
  const { rows } = await backend.pool.query(`select create_monitor('JDoe', 'Jo Doe') as password`);
  const { id, ...monitor } = (await postLogin(backend, 'jdoe', rows[0].password)).body.monitor;
  assert.deepEqual(monitor, { fullName: 'Jo Doe', phone: null, username: 'jdoe', email: null });
});

test('a token is stored as its SHA-256 hash', async (t) => {
  const { backend, caller } = await createServerFixture(t);
  const { rows } = await backend.pool.query('select token_hash from sessions');
  assert.deepEqual(rows, [{ token_hash: hash('sha256', caller.token, 'buffer') }]);
});

test('the login delay doubles with each further failure, up to 15 minutes', async (t) => {
  const { backend, clock } = await createServerFixture(t);
  for (const expectedSeconds of [30, 60, 120, 240, 480, 900, 900]) {
    const { retryAfterSeconds } = await failUntilThrottled(backend, 'nobody');
    assert.equal(retryAfterSeconds, expectedSeconds);
    clock.nowMs += retryAfterSeconds * 1000;
  }
});

test('failed logins are forgotten after a day', async (t) => {
  const { backend, clock } = await createServerFixture(t);
  await failUntilThrottled(backend, 'nobody');
  clock.nowMs += DAY_MS + 1;
  assert.equal((await failUntilThrottled(backend, 'nobody')).failureCount, 5);
});

test('a password reset lifts the login throttle', async (t) => {
  const { backend, monitor } = await createServerFixture(t);
  await failUntilThrottled(backend, monitor.username);
  await backend.pool.query(RESET_PASSWORDS);
  assert.equal((await postLogin(backend, monitor.username, 'new-password')).status, 200);
});

test('a login that overlaps a password reset gets no session', async (t) => {
  const { backend, monitor } = await createServerFixture(t);
  let reply;
  await holdTransaction(backend.pool, RESET_PASSWORDS, async () => {
    reply = postLogin(backend, monitor.username, monitor.password);
    await waitForBlockedConnections(backend.pool);
  });
  assertError(await reply, 401, 'wrong_credentials');
});

test('stalled logins leave database connections for ops', async (t) => {
  const { backend, caller, pickup } = await createServerFixture(t);
  let logins;
  await holdTransaction(backend.pool, 'lock table login_failures', async () => {
    logins = Array.from({ length: 15 }, (_, index) => postLogin(backend, `user${index}`, 'wrong'));
    await waitForBlockedConnections(backend.pool, 2);
    assert.deepEqual(await caller.submitOps(pickup.buildStart()), ['accepted']);
  });
  await Promise.all(logins);
});

test('an account is limited to 600 calls a minute across its phones', async (t) => {
  const { caller, clock, monitor, otherMonitor, signInMonitor } = await createServerFixture(t);
  const secondPhone = await signInMonitor(monitor, 'device-2');
  const otherCaller = await signInMonitor(otherMonitor);
  for (let round = 0; round < 30; round += 1) {
    const replies = await Promise.all(Array.from({ length: 20 }, () => caller.postOps([])));
    assert.ok(replies.every((reply) => reply.status === 200));
  }
  clock.nowMs += 15_000;
  const reply = await secondPhone.getAssignments();
  assertError(reply, 429, 'too_many_requests');
  assert.equal(reply.headers.get('retry-after'), '45');
  assert.equal((await otherCaller.getAssignments()).status, 200);
  clock.nowMs += 45_000;
  assert.equal((await secondPhone.getAssignments()).status, 200);
});

test('pulls and pushes update last_sync_at, and a search does not', async (t) => {
  const { backend, caller, clock } = await createServerFixture(t);
  const etag = (await caller.getAssignments()).headers.get('etag');
  async function getLastSyncAfter(time, sendCall) {
    clock.nowMs = Date.parse(toInstant(time));
    await sendCall();
    return (await backend.pool.query('select max(last_sync_at) from monitors')).rows[0].max;
  }
  const pullUnchanged = () => caller.getAssignments({ etag });
  assert.equal(await getLastSyncAfter('12:01', pullUnchanged), toInstant('12:01'));
  assert.equal(await getLastSyncAfter('12:02', () => caller.postOps([])), toInstant('12:02'));
  assert.equal(
    await getLastSyncAfter('12:03', () => caller.searchRoutes('AB12')),
    toInstant('12:02'),
  );
});
