import { runOfficeTransaction } from '../../sql/office/transactions.js';
import { readCsvRows } from './csvRows.js';
import { createFaultList } from './faultList.js';
import { getRidersFormat, importRiders } from './importRiders.js';
import { getRoutesFormat, importRoutes } from './importRoutes.js';
import { getServicesFormat, importServices } from './importServices.js';
import { getStudentsFormat, importStudents } from './importStudents.js';

const IMPORTERS = {
  routes: { getFormat: getRoutesFormat, importRows: importRoutes },
  students: { getFormat: getStudentsFormat, importRows: importStudents },
  riders: { getFormat: getRidersFormat, importRows: importRiders },
  services: { getFormat: getServicesFormat, importRows: importServices },
};

/** The kinds of file, in the order in which a new district needs them. */
export const IMPORT_KINDS = Object.keys(IMPORTERS);

/** Returns `{ schemas, optionalColumns }`, the columns of a file of `kind`. */
export function getImportFormat(kind, phoneRegion) {
  return { optionalColumns: [], ...IMPORTERS[kind].getFormat({ phoneRegion }) };
}

/**
 * Imports one CSV file in one transaction, or throws a FileRefusedError that lists its faults.
 *
 * @returns `{ counts, skipped, ignoredHeadings }`. `counts` maps each affected table to
 *   `{ added, changed, removed }`; `skipped` lists `{ line, reason }`.
 */
export async function importFile(
  pool,
  { kind, path, phoneRegion, isDryRun = false, onProgress = () => {} },
) {
  const context = { faults: createFaultList(), onProgress };
  const format = getImportFormat(kind, phoneRegion);
  const { rows, ignoredHeadings } = await readCsvRows(path, format, context);
  const { counts, skipped } = await runOfficeTransaction(
    pool,
    (client) => IMPORTERS[kind].importRows(client, rows, context),
    { isDryRun },
  );
  return { counts, skipped, ignoredHeadings };
}
