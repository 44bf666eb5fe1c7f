import { runCommand } from './runCommand.js';
import { readSetting } from './settings.js';
import { applyMigrations } from './sql/migrations.js';
import { createPool } from './sql/pool.js';
import { assertDatabaseReachable } from './tasks/databaseChecks.js';

await runCommand(async () => {
  const pool = createPool(readSetting('DATABASE_URL'));
  try {
    await assertDatabaseReachable(pool);
    for (const name of await applyMigrations(pool)) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  } finally {
    await pool.end();
  }
});
