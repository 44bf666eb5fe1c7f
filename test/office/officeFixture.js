import { parse } from 'csv-parse/sync';
import { createApiFixture, TODAY } from '../support/apiFixture.js';
import { createRealBackend } from '../support/realBackend.js';
import { createAdminCommand } from './adminCommand.js';

/** Extends the API fixture, on the real server, with the office's tool on the same database. */
export async function createOfficeFixture(testContext, options) {
  const fixture = await createApiFixture(testContext, createRealBackend, options);
  const admin = createAdminCommand({ DATABASE_URL: fixture.backend.databaseUrl });
  return {
    ...fixture,
    ...admin,
    pool: fixture.backend.pool,
    findStudent: (text) => admin.expectSuccess('student', 'find', text, '--date', TODAY),
    readReport: async () =>
      parse(await admin.expectSuccess('report', '--date', TODAY), { columns: true }),
  };
}

/** Returns the text of every row of every table. */
export async function dumpDatabase(pool) {
  const { rows } = await pool.query(
    `select schema_to_xml('public', false, false, '')::text as xml`,
  );
  return rows[0].xml;
}

export function getLastLine(output) {
  return output.trimEnd().split('\n').at(-1);
}
