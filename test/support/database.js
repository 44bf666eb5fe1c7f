import { randomBytes } from 'node:crypto';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/databaseUrl.js';
import { createDatabase, runMaintenanceStatement } from '../../dev/devDatabase.js';
import { applyMigrations } from '../../server/sql/migrations.js';
import { createPool } from '../../server/sql/pool.js';

/** Creates a temporary database on the development server. Returns `{ url, pool, drop }`. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const databaseName = `tallybus_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName);
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const pool = createPool(url);
  if (isMigrated) await applyMigrations(pool);

  async function drop() {
    await pool.end();
    await runMaintenanceStatement(`drop database ${databaseName} with (force)`);
  }
  return { url, pool, drop };
}
