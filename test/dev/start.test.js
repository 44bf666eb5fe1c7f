import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTestDatabase } from '../support/database.js';

function runDevCommand(databaseUrl) {
  return spawnSync(process.execPath, [join(import.meta.dirname, '../../dev/start.js')], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}

test('an unreachable PostgreSQL is reported in one sentence with the fix', () => {
  const directoryWithoutSocket = encodeURIComponent(import.meta.dirname);
  const { status, stderr } = runDevCommand(`postgres://${directoryWithoutSocket}/tallybus_dev`);
  assert.equal(status, 1);
  assert.match(stderr, /^Cannot use PostgreSQL .*start it, or set DATABASE_URL.*\n$/);
});

test('demo logins are not loaded into a database with other accounts', async (context) => {
  const database = await createTestDatabase();
  context.after(database.drop);
  await database.pool.query(`select create_monitor('jdoe', 'Jo Doe')`);

  const { status } = runDevCommand(database.url);

  const { rows } = await database.pool.query('select username from auth_users');
  assert.equal(status, 1);
  assert.deepEqual(rows, [{ username: 'jdoe' }]);
});
