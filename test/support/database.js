import { randomBytes } from 'node:crypto';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/databaseUrl.js';
import { applyMigrations } from '../../server/sql/migrations.js';
import { createPool } from '../../server/sql/pool.js';

async function runMaintenanceStatement(statement) {
  const pool = createPool(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Creates a temporary database on the development server. Returns `{ url, pool, drop }`. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const databaseName = `tallybus_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(
    `create database ${databaseName} template template0 encoding 'UTF8'`,
  );
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const pool = createPool(url);
  if (isMigrated) await applyMigrations(pool);

  async function drop() {
    await pool.end();
    await runMaintenanceStatement(`drop database ${databaseName} with (force)`);
  }
  return { url, pool, drop };
}
