import { resolve } from 'node:path';
import { readSetting } from '../settings.js';
import { createPool } from '../sql/pool.js';
import { assertDatabaseMigrated } from '../tasks/databaseChecks.js';

/** Runs `callback(pool)` on the database at DATABASE_URL, then closes the pool. */
export async function runWithDatabase(callback) {
  const pool = createPool(readSetting('DATABASE_URL'));
  try {
    await assertDatabaseMigrated(pool);
    return await callback(pool);
  } finally {
    await pool.end();
  }
}

/** Resolves `path` against the user's directory; npm runs scripts in the package root. */
export function resolveUserPath(path) {
  return resolve(process.env.INIT_CWD ?? '', path);
}
