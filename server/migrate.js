import { runCommand } from './runCommand.js';
import { readSetting } from './settings.js';
import { applyMigrations } from './sql/migrations.js';
import { createPool } from './sql/pool.js';
import { assertDatabaseReachable } from './tasks/databaseChecks.js';
import { UserError } from './userError.js';

function throwMigrationError(error) {
  throw new UserError(`No migration was applied: ${error.message}.`);
}

await runCommand(async () => {
  const pool = createPool(readSetting('DATABASE_URL'));
  try {
    await assertDatabaseReachable(pool);
    const appliedNames = await applyMigrations(pool).catch(throwMigrationError);
    for (const name of appliedNames) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  } finally {
    await pool.end();
  }
});
