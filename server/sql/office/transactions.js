import { runTransaction } from '../pool.js';

/**
 * Runs `callback(client)` in a transaction that no other office command overlaps, because each
 * checks before it writes. With `isDryRun`, its changes are rolled back.
 */
export function runOfficeTransaction(pool, callback, { isDryRun = false } = {}) {
  return runTransaction(pool, async (client) => {
    await client.query(`select pg_advisory_xact_lock(hashtext('tallybus office'))`);
    if (isDryRun) await client.query('savepoint dry_run');
    const result = await callback(client);
    if (isDryRun) await client.query('rollback to savepoint dry_run');
    return result;
  });
}
