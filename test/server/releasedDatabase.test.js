// Every later release must pass these tests without changes to them or to their fixtures.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { applyMigrations } from '../../server/sql/migrations.js';
import { createCaller, postLogin } from '../support/apiCaller.js';
import { createTestDatabase } from '../support/database.js';
import { serveDatabase } from '../support/realBackend.js';

const readFixture = (fileName) =>
  readFile(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8');

// The credentials, requests and replies of the release that wrote the dump.
const recorded = JSON.parse(await readFixture('database-1.0.0.json'));
const { serverTime, timeZone } = recorded.snapshot;

async function serveReleasedDatabase(testContext) {
  const database = await createTestDatabase({ isMigrated: false });
  const backend = await serveDatabase(database, { timeZone, now: () => Date.parse(serverTime) });
  testContext.after(backend.close);
  // The dump clears the connection's search_path.
  await database.pool.query(`${await readFixture('database-1.0.0.sql')} reset all;`);
  await applyMigrations(database.pool);
  const caller = createCaller(backend, recorded.token, { from: '2026-10-07', to: '2026-10-21' });
  return { backend, caller };
}

/** Returns `actual` without the properties that `expected` lacks, which a later release may add. */
function pickRecordedFields(actual, expected) {
  if (Array.isArray(actual))
    return actual.map((item, index) => pickRecordedFields(item, expected?.[index]));
  if (!actual || !expected || typeof expected !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, pickRecordedFields(actual[key], expected[key])]),
  );
}

test('a 1.0.0 database serves the same assignments to an existing token', async (t) => {
  const { caller } = await serveReleasedDatabase(t);
  const snapshot = await caller.pullSnapshot();
  assert.deepEqual(pickRecordedFields(snapshot, recorded.snapshot), recorded.snapshot);
});

test('a 1.0.0 password still signs in', async (t) => {
  const { backend } = await serveReleasedDatabase(t);
  assert.equal((await postLogin(backend, recorded.login, recorded.password)).status, 200);
});

test('ops judged by 1.0.0 keep their verdicts and are not stored again', async (t) => {
  const { backend, caller } = await serveReleasedDatabase(t);
  const { results } = (await caller.postOps(recorded.ops)).body;
  assert.deepEqual(pickRecordedFields(results, recorded.results), recorded.results);
  assert.equal((await backend.listLedger()).length, recorded.ops.length);
});

test('a service started under 1.0.0 can be ended', async (t) => {
  const { backend, caller } = await serveReleasedDatabase(t);
  const serviceId = recorded.snapshot.services.find(({ status }) => status === 'in_progress').id;
  const payload = { serviceId, busChecked: true };
  await caller.submitOps({ id: randomUUID(), type: 'end_service', createdAt: serverTime, payload });
  assert.equal((await backend.getService(serviceId)).status, 'completed');
});

test('a deletion request made under 1.0.0 is still open', async (t) => {
  const { caller } = await serveReleasedDatabase(t);
  assert.equal((await caller.requestDeletion()).body.id, recorded.deletionRequest.id);
});
