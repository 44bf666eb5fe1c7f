// Phones in the field hold this store. Later releases must pass with this file and the fixture as
// they are, so the tests use only the client's public interface and the API.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createCaller, postLogin } from '../support/apiCaller.js';
import { createManualClock } from '../support/phone/manualClock.js';
import { createTestPhone } from '../support/phone/testPhone.js';
import { createRealBackend } from '../support/realBackend.js';
import { dropRequest } from './interceptedNetwork.js';

const FIXTURE_URL = new URL('../fixtures/phone-store-1.0.0.json', import.meta.url);
const { savedAt, contents, server, expected } = JSON.parse(await readFile(FIXTURE_URL));

const EXPECTED_STATUSES = {
  '00001': 'confirmed',
  '00002': 'confirmed',
  '00003': 'rejected',
  '00004': 'confirmed',
  '00005': 'absent',
  '00006': 'pending',
  '00007': 'pending',
  '00008': 'pending',
};

async function openStore(backend = { apiUrl: 'https://api.tallybus.invalid', fetch: dropRequest }) {
  const clock = createManualClock(Date.parse(savedAt));
  const phone = createTestPhone({ backend, clock, contents });
  await phone.restartApp();
  await phone.account.forceSync();
  return phone.account.getState();
}

function getPickupStatuses({ services }) {
  const { roster } = services.find(({ route }) => route.name === 'Harbor AM');
  return Object.fromEntries(roster.map(({ studentId, status }) => [studentId, status]));
}

/** Rebuilds the server's state at `savedAt`. Its `fetch` exchanges the stored token for a live one. */
async function restoreServer(testContext) {
  const { district, deactivatedStudentId, judgedOps } = server;
  const backend = await createRealBackend({ district, now: () => Date.parse(savedAt) });
  testContext.after(() => backend.close());
  const [{ username, password }] = district.monitors;
  const { token } = (await postLogin(backend, username, password)).body;
  await backend.office.setStudentActive(deactivatedStudentId, false);
  await createCaller(backend, token).postOps(judgedOps);

  function fetch(url, init) {
    const headers = new Headers(init.headers);
    assert.equal(headers.get('Authorization'), expected.authorization);
    headers.set('Authorization', `Bearer ${token}`);
    return backend.fetch(url, { ...init, headers: Object.fromEntries(headers) });
  }
  return { ...backend, fetch };
}

test('a store of release 1.0.0 opens offline with its records and unsent ops', async () => {
  const state = await openStore();
  assert.deepEqual(getPickupStatuses(state), EXPECTED_STATUSES);
  assert.equal(state.activeService.route.name, 'Harbor PM');
  assert.equal(state.unsentCount, 7);
});

test('a store of release 1.0.0 still has its guardians', async () => {
  const { studentsById } = await openStore();
  assert.equal(studentsById.get('00001').guardians[0].phone, '+16175550100');
});

test('a store of release 1.0.0 still names its rejection', async () => {
  const [{ reason, labels }] = (await openStore()).rejections;
  assert.deepEqual([reason, labels.studentName], ['student_not_on_service', 'Chloé Costa']);
});

test('a store of release 1.0.0 syncs its unsent ops to the server', async (testContext) => {
  const backend = await restoreServer(testContext);

  const state = await openStore(backend);

  const ledger = await backend.listLedger();
  assert.equal(ledger.length, server.judgedOps.length + expected.unsentOps.length);
  for (const op of expected.unsentOps) {
    const { id, type, createdAt, payload, reason } = ledger.find((row) => row.id === op.id);
    assert.deepEqual({ id, type, createdAt, payload, reason }, { ...op, reason: null });
  }
  assert.deepEqual([state.unsentCount, state.failureCode], [0, null]);
  assert.deepEqual(getPickupStatuses(state), EXPECTED_STATUSES);
});
