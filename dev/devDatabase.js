import pg from 'pg';
import { createPool } from '../server/sql/pool.js';
import { UserError } from '../server/userError.js';
import { getDevDatabaseUrl, replaceDatabaseName } from './databaseUrl.js';

const MISSING_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl, statement) {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Runs `statement` in the `postgres` database of the development server. */
export function runMaintenanceStatement(statement) {
  return runStatement(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'), statement);
}

export function createDatabase(databaseName) {
  const identifier = pg.escapeIdentifier(databaseName);
  return runMaintenanceStatement(
    `create database ${identifier} template template0 encoding 'UTF8'`,
  );
}

/** Creates the development database if it is missing, and returns its address. */
export async function ensureDevDatabase() {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await runStatement(databaseUrl, 'select').catch((error) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      return createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    });
  } catch (error) {
    throw new UserError(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  }
  return databaseUrl;
}
