import { existsSync } from 'node:fs';

// Debian and Homebrew socket directories. A socket authenticates the current user without a password.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL, or the address of `tallybus_dev` on the local server if it is unset. */
export function getDevDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(socketDirectory ?? 'localhost')}/tallybus_dev`;
}

/** Returns the address of database `databaseName` on the server that `databaseUrl` names. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}
