import assert from 'node:assert/strict';
import { callApi, postLogin } from '../support/apiCaller.js';
import { assertError, DAY_MS, TODAY } from '../support/apiFixture.js';
import { testContract } from './backends.js';

const GUARDED_CALLS = [
  ['GET', `/assignments?from=${TODAY}&to=${TODAY}`],
  ['GET', '/routes?driverCode=AB12'],
  ['POST', '/ops', { ops: [] }],
  ['POST', '/deletion-requests'],
];

async function assertAllCallsFail(backend, token, expectedStatus, expectedCode) {
  for (const [method, path, json] of GUARDED_CALLS) {
    assertError(
      await callApi(backend, method, path, { token, json }),
      expectedStatus,
      expectedCode,
    );
  }
}

async function failLogins(backend, login, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    assertError(await postLogin(backend, login, 'wrong'), 401, 'wrong_credentials');
  }
}

testContract('login accepts a username or e-mail address in any case', async (fixture) => {
  const { password, ...expectedMonitor } = fixture.monitor;
  for (const login of [' MReyes ', 'MREYES@example.com']) {
    const { status, body } = await postLogin(fixture.backend, login, password);
    assert.equal(status, 200);
    assert.equal(typeof body.token, 'string');
    assert.deepEqual(body.monitor, expectedMonitor);
  }
});

testContract('an unknown login looks like a wrong password', async ({ backend, monitor }) => {
  const wrongPassword = await postLogin(backend, monitor.username, 'wrong');
  const unknownLogin = await postLogin(backend, 'nobody', monitor.password);
  assertError(unknownLogin, 401, 'wrong_credentials');
  assert.deepEqual(unknownLogin.body, wrongPassword.body);
});

testContract('login without a device id is a bad request', async ({ backend, monitor }) => {
  assertError(await postLogin(backend, monitor.username, monitor.password, ''), 400, 'bad_request');
});

testContract('a disabled account is revealed only to the right password', async (fixture) => {
  const { backend, office, monitor } = fixture;
  await office.setMonitorActive(monitor.id, false);
  await failLogins(backend, monitor.username, 1);
  assertError(
    await postLogin(backend, monitor.username, monitor.password),
    403,
    'account_disabled',
  );
});

testContract('five failures delay even the right password until Retry-After', async (fixture) => {
  const { backend, monitor, clock } = fixture;
  await failLogins(backend, monitor.username, 5);
  const reply = await postLogin(backend, monitor.email, monitor.password);
  assertError(reply, 429, 'too_many_requests');
  clock.nowMs += Number(reply.headers.get('retry-after')) * 1000;
  assert.equal((await postLogin(backend, monitor.username, monitor.password)).status, 200);
});

testContract('an unknown login is throttled like an account', async ({ backend }) => {
  await failLogins(backend, 'nobody', 5);
  assertError(await postLogin(backend, 'nobody', 'wrong'), 429, 'too_many_requests');
});

testContract('a successful login resets the failure count', async ({ backend, monitor }) => {
  await failLogins(backend, monitor.username, 4);
  assert.equal((await postLogin(backend, monitor.username, monitor.password)).status, 200);
  await failLogins(backend, monitor.username, 2);
});

testContract('the login throttle affects neither sessions nor other accounts', async (fixture) => {
  const { backend, monitor, otherMonitor, caller } = fixture;
  await failLogins(backend, monitor.username, 5);
  assert.equal((await caller.getAssignments()).status, 200);
  assert.equal((await postLogin(backend, otherMonitor.email, otherMonitor.password)).status, 200);
});

testContract('a missing or unknown token is an expired session', async ({ backend }) => {
  await assertAllCallsFail(backend, undefined, 401, 'session_expired');
  await assertAllCallsFail(backend, 'unknown', 401, 'session_expired');
});

testContract('a token lasts 30 days from its last use', async ({ backend, caller, clock }) => {
  for (const idleDays of [30, 30]) {
    clock.nowMs += idleDays * DAY_MS;
    assert.equal((await caller.searchRoutes('AB12')).status, 200);
  }
  clock.nowMs += 30 * DAY_MS + 1;
  await assertAllCallsFail(backend, caller.token, 401, 'session_expired');
});

testContract('any token of a disabled account gets account_disabled', async (fixture) => {
  const { backend, office, monitor, caller } = fixture;
  await office.setMonitorActive(monitor.id, false);
  await assertAllCallsFail(backend, caller.token, 403, 'account_disabled');
  await office.expireSessions(monitor.id);
  await assertAllCallsFail(backend, caller.token, 403, 'account_disabled');
});
