import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/apiCaller.js';
import { assertError } from '../support/apiFixture.js';
import { createOfficeFixture, getLastLine } from './officeFixture.js';

test('the last line of "monitor add" is a password that signs in', async (t) => {
  const { backend, expectSuccess } = await createOfficeFixture(t);
  const options = ['--name', 'Jo Doe', '--email', 'Jo@Example.com', '--phone', '(617) 555-0142'];
  const output = await expectSuccess('monitor', 'add', 'JDoe', ...options);
  const { body } = await postLogin(backend, 'jdoe', getLastLine(output));
  const { id, ...monitor } = body.monitor;
  assert.deepEqual(monitor, {
    username: 'jdoe',
    fullName: 'Jo Doe',
    email: 'jo@example.com',
    phone: '+16175550142',
  });
});

const REFUSED_ACCOUNTS = [
  ['a username in use', ['MReyes'], /Another monitor has the username mreyes/],
  ['an e-mail address in use', ['jo', '--email', 'mreyes@example.com'], /has the e-mail address/],
  ['a username with a space', ['jo doe'], /The username "jo doe" must be/],
  ['a malformed e-mail address', ['jo', '--email', 'jo'], /The e-mail address "jo" is not valid/],
  ['a short phone number', ['jo', '--phone', '555'], /not a possible phone number/],
];

for (const [description, commandArguments, expectedMessage] of REFUSED_ACCOUNTS) {
  test(`refuses ${description}`, async (t) => {
    const { expectRefusal } = await createOfficeFixture(t);
    const message = await expectRefusal('monitor', 'add', '--name', 'Jo', ...commandArguments);
    assert.match(message, expectedMessage);
  });
}

test('a reset signs out every phone', async (t) => {
  const { caller, monitor, signInMonitor, expectSuccess } = await createOfficeFixture(t);
  const secondPhone = await signInMonitor(monitor, 'device-2');
  await expectSuccess('monitor', 'reset', monitor.username);
  assertError(await caller.getAssignments(), 401, 'session_expired');
  assertError(await secondPhone.getAssignments(), 401, 'session_expired');
});

test('a reset invalidates the old password', async (t) => {
  const { backend, monitor, expectSuccess } = await createOfficeFixture(t);
  await expectSuccess('monitor', 'reset', monitor.username);
  const reply = await postLogin(backend, monitor.username, monitor.password);
  assertError(reply, 401, 'wrong_credentials');
});

test('the new password signs in at once, even after five failed logins', async (t) => {
  const { backend, monitor, expectSuccess } = await createOfficeFixture(t);
  for (let attempt = 0; attempt < 5; attempt += 1) await postLogin(backend, monitor.email, 'wrong');
  const password = getLastLine(await expectSuccess('monitor', 'reset', monitor.username));
  assert.equal((await postLogin(backend, monitor.email, password)).status, 200);
});

test('a phone learns that its account is disabled, even after a reset', async (t) => {
  const { caller, monitor, expectSuccess } = await createOfficeFixture(t);
  await expectSuccess('monitor', 'reset', monitor.username);
  await expectSuccess('monitor', 'disable', monitor.username);
  assertError(await caller.getAssignments(), 403, 'account_disabled');
});

test('disabling warns about services that still need a monitor', async (t) => {
  const extraServices = [{ date: '2099-01-05' }];
  const { monitor, runAdmin } = await createOfficeFixture(t, { extraServices });
  const { stderr } = await runAdmin('monitor', 'disable', monitor.username);
  assert.match(stderr, /still has \d+ services?, from .*service reassign/);
});

test('an enabled account syncs again', async (t) => {
  const { caller, monitor, expectSuccess } = await createOfficeFixture(t);
  await expectSuccess('monitor', 'disable', monitor.username);
  await expectSuccess('monitor', 'enable', monitor.username);
  assert.equal((await caller.getAssignments()).status, 200);
});

test("the list shows each monitor's last sync in the company's zone", async (t) => {
  const { caller, expectSuccess } = await createOfficeFixture(t);
  await caller.pullSnapshot();
  const output = await expectSuccess('monitor', 'list');
  assert.match(output, /^mreyes +Marta Reyes .* 2026-10-14 12:00\ntokoro .* never$/m);
});
