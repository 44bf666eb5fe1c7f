import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/apiCaller.js';
import { assertError } from '../support/apiFixture.js';
import { buildBoardingBatch, createServerFixture } from './fixtures.js';

async function createLoggedFixture(testContext) {
  const logLines = [];
  const logger = { level: 'trace', base: null, stream: { write: (line) => logLines.push(line) } };
  return { ...(await createServerFixture(testContext, { logger })), logLines };
}

function assertNoPersonalData({ logLines, monitor, caller, students }) {
  const { id, ...monitorFields } = monitor;
  const personalValues = [
    caller.token,
    ...Object.values(monitorFields),
    ...students.flatMap(({ fullName, qrToken }) => [fullName, qrToken]),
    ...students.flatMap(({ guardians }) => guardians).flatMap(({ name, phone }) => [name, phone]),
  ];
  const log = logLines.join('');
  assert.deepEqual(
    personalValues.filter((value) => log.includes(value)),
    [],
  );
}

test('successful and refused requests log no personal data', async (t) => {
  const fixture = await createLoggedFixture(t);
  const { backend, caller, monitor, students, logLines } = fixture;
  await caller.getAssignments();
  await caller.postOps(buildBoardingBatch(fixture));
  await postLogin(backend, monitor.password, monitor.username);
  await caller.sendRequest('POST', '/auth/login', { body: `{"password": ${monitor.password}` });
  await caller.sendRequest('GET', `/${monitor.username}?token=${caller.token}`);
  await caller.sendRequest('GET', `/%zz${monitor.username}`);
  await caller.searchRoutes(students[0].qrToken);

  assert.equal(logLines.filter((line) => line.includes('Request refused')).length, 5);
  assertNoPersonalData(fixture);
});

test('a database error is logged by its code, without the data that it quotes', async (t) => {
  const fixture = await createLoggedFixture(t);
  const { backend, monitor, logLines } = fixture;
  await backend.pool.query('alter table sessions add check (device_id::integer > 0) not valid');
  const reply = await postLogin(backend, monitor.username, monitor.password, monitor.fullName);

  assertError(reply, 500, 'internal_error');
  assert.equal(JSON.parse(logLines.at(-1)).cause.code, '22P02');
  assertNoPersonalData(fixture);
});
