import assert from 'node:assert/strict';
import { FileRefusedError } from '../../server/tasks/import/faultList.js';
import { importFile } from '../../server/tasks/import/importFile.js';
import { createTestDatabase } from '../support/database.js';
import { createAdminCommand, writeTemporaryFile } from './adminCommand.js';

const HEADERS = {
  routes: 'route,type,school,driver_code,driver_name,stop_order,stop_name,lat,lng,time',
  students: 'student_id,name,grade,school,guardian_name,guardian_relation,guardian_phone,qr_token',
  riders: 'route,stop_order,student_id',
  services: 'route,monitor,vehicle,date,until',
};

/** Builds a line of a routes file. */
export function buildStopLine(order, name, lat, route = 'North') {
  return `${route},pickup,Elm School,AB12,Lena Voss,${order},${name},${lat},-71.1,07:0${order}`;
}

export const SAMPLE_LINES = {
  routes: [
    buildStopLine(1, 'Oak', 42.1),
    buildStopLine(2, 'Pine', 42.2),
    buildStopLine(1, 'Dock', 42.5, 'South'),
  ],
  students: [
    '001,Ana Reis,3,Elm School,Rui Reis,Father,+16175550101',
    '001,Ana Reis,3,Elm School,Eva Reis,Mother,+16175550102',
    '002,Ben Cho,K,Elm School,,,',
    '003,Cy Holt,5,Elm School,Jo Holt,Aunt,+16175550103',
  ],
  riders: ['North,1,001', 'North,2,002', 'South,1,003'],
};

export function buildCsv(kind, lines) {
  return `${[HEADERS[kind], ...lines].join('\n')}\n`;
}

/** Asserts that `importPromise` is refused, and returns its faults, one to a line. */
export async function expectFaults(importPromise) {
  const error = await importPromise.catch((cause) => cause);
  assert.ok(error instanceof FileRefusedError, `Expected a FileRefusedError, got ${error}`);
  return error.details.join('\n');
}

/** Creates a temporary database and imports the sample files of `sampleKinds`. */
export async function createImportFixture(testContext, sampleKinds = []) {
  const { url, pool, drop } = await createTestDatabase();
  testContext.after(drop);

  async function importLines(kind, lines) {
    const path = await writeTemporaryFile(testContext, buildCsv(kind, lines));
    return importFile(pool, { kind, path, phoneRegion: 'US' });
  }
  /** Returns each row of `query` as its values joined by spaces. */
  async function selectLines(query) {
    const { rows } = await pool.query({ text: query, rowMode: 'array' });
    return rows.map((row) => row.join(' '));
  }
  const listRiders = () =>
    selectLines(
      `select student_id, stop_order, name from route_students join stops on stops.id = stop_id
       order by student_id`,
    );

  for (const kind of sampleKinds) await importLines(kind, SAMPLE_LINES[kind]);
  return {
    pool,
    importLines,
    selectLines,
    listRiders,
    ...createAdminCommand({ DATABASE_URL: url }),
  };
}
