import pg from 'pg';

const UNAVAILABLE_SQLSTATE_CLASSES = new Set([
  '08', // connection exception
  '25', // invalid transaction state, such as a read-only standby
  '28', // invalid authorization
  '3D', // the database does not exist
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '55', // lock timeout, or the database accepts no connections
  '57', // shutdown, terminated connection or statement timeout
  '58', // I/O error
]);

// pg's own connection errors have no code.
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|Query read timeout|timeout e)|is not queryable$/;

/** Tests whether `error` means that the database cannot serve queries at present. */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_CLASSES.has(error.code.slice(0, 2));
  }
  // Node reports a failed connection to a host with several addresses as an AggregateError.
  if (error instanceof AggregateError) return error.errors.every(isDatabaseUnavailable);
  return Boolean(error.syscall) || CONNECTION_ERROR_PATTERN.test(error.message);
}

/** Throws unless the database answers a query. */
export async function pingDatabase(pool) {
  await pool.query('select 1');
}
