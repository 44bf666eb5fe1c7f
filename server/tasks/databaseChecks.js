import { pingDatabase } from '../sql/availability.js';
import { listPendingMigrations } from '../sql/migrations.js';
import { UserError } from '../userError.js';

/** Throws a UserError that names DATABASE_URL unless the database answers. */
export async function assertDatabaseReachable(pool) {
  try {
    await pingDatabase(pool);
  } catch (error) {
    throw new UserError(
      `Cannot connect to the database at DATABASE_URL (${error.message || error.code}): ` +
        'check the address and that PostgreSQL is running.',
    );
  }
}

/** Throws a UserError unless the database answers and has every migration of this release. */
export async function assertDatabaseMigrated(pool) {
  await assertDatabaseReachable(pool);
  const pendingMigrations = await listPendingMigrations(pool);
  if (pendingMigrations.length > 0) {
    throw new UserError('The database at DATABASE_URL is not migrated: run "npm run migrate".');
  }
}
