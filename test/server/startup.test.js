import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replaceDatabaseName } from '../../dev/databaseUrl.js';
import { TIME_ZONE } from '../support/apiFixture.js';
import { createTestDatabase } from '../support/database.js';
import {
  createServerSettings,
  SERVER_ENTRY,
  spawnScript,
  startServerProcess,
} from '../support/serverProcess.js';

const MIGRATE_ENTRY = new URL('../../server/migrate.js', import.meta.url);

async function createInstallation(testContext, databaseOptions) {
  const database = await createTestDatabase(databaseOptions);
  const { settings, removeFiles } = await createServerSettings(database.url, TIME_ZONE);
  testContext.after(() => Promise.all([database.drop(), removeFiles()]));
  return { database, settings };
}

async function assertRefusal(entryUrl, settings, expectedText) {
  const { exitCode, stderr } = await spawnScript(entryUrl, settings).exited;
  assert.equal(exitCode, 1);
  assert.match(stderr, /^.+\.\n$/, 'stderr must be one sentence');
  assert.ok(stderr.includes(expectedText), stderr);
}

test('a missing or wrong setting stops the server with a sentence that names it', async (t) => {
  const { settings } = await createInstallation(t);
  const otherCertificate = await createServerSettings(settings.DATABASE_URL, TIME_ZONE);
  t.after(otherCertificate.removeFiles);
  const cases = [
    ['DATABASE_URL', 'unset', ''],
    ['DATABASE_URL', 'not an address', 'tallybus'],
    [
      'DATABASE_URL',
      'a missing database',
      replaceDatabaseName(settings.DATABASE_URL, 'tallybus_missing'),
    ],
    ['PORT', 'out of range', '70000'],
    ['TIME_ZONE', 'unset', ''],
    ['TIME_ZONE', 'unknown', 'America/Atlantis'],
    ['TLS_CERT_FILE', 'unset', ''],
    ['TLS_CERT_FILE', 'a missing file', `${settings.TLS_CERT_FILE}.missing`],
    ['TLS_CERT_FILE', 'not a certificate', settings.TLS_KEY_FILE],
    ['TLS_KEY_FILE', 'not a key', settings.TLS_CERT_FILE],
    ['TLS_KEY_FILE', "another certificate's key", otherCertificate.settings.TLS_KEY_FILE],
  ];
  for (const [name, description, value] of cases) {
    await t.test(`${name} is ${description}`, () =>
      assertRefusal(SERVER_ENTRY, { ...settings, [name]: value }, name),
    );
  }
});

test('a port in use stops the server with a sentence that names PORT', async (t) => {
  const { settings } = await createInstallation(t);
  const server = await startServerProcess(settings);
  t.after(() => server.stop());
  await assertRefusal(SERVER_ENTRY, { ...settings, PORT: new URL(server.apiUrl).port }, 'PORT');
});

test('the server refuses an empty database until it is migrated', async (t) => {
  const { settings } = await createInstallation(t, { isMigrated: false });
  await assertRefusal(SERVER_ENTRY, settings, 'npm run migrate');
  assert.match((await spawnScript(MIGRATE_ENTRY, settings).exited).stdout, /Applied 001_accounts/);
  const server = await startServerProcess(settings);
  assert.equal((await server.stop()).exitCode, 0);
});

test('the server refuses a database that lacks the latest migration', async (t) => {
  const { database, settings } = await createInstallation(t);
  await database.pool.query(
    'delete from schema_migrations where name = (select max(name) from schema_migrations)',
  );
  await assertRefusal(SERVER_ENTRY, settings, 'npm run migrate');
});

test('migrating an up-to-date database applies nothing', async (t) => {
  const { settings } = await createInstallation(t);
  const { exitCode, stdout } = await spawnScript(MIGRATE_ENTRY, settings).exited;
  assert.deepEqual([exitCode, stdout], [0, 'The database is up to date.\n']);
});

test('a failed migration is reported in one sentence and changes no table', async (t) => {
  const { database, settings } = await createInstallation(t, { isMigrated: false });
  await database.pool.query('create table services (id integer)');
  await assertRefusal(MIGRATE_ENTRY, settings, 'services');
  await assert.rejects(database.pool.query('select from monitors'), { code: '42P01' });
});

test('migrating without DATABASE_URL names the setting', () =>
  assertRefusal(MIGRATE_ENTRY, { DATABASE_URL: '' }, 'DATABASE_URL'));
