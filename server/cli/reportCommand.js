import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';
import { readSetting } from '../settings.js';
import { accessFile } from '../tasks/office/arguments.js';
import { readDayReport } from '../tasks/office/dayRosters.js';
import { createDateOption, parseDateOption } from './dates.js';
import { resolveUserPath, runWithDatabase } from './environment.js';
import { escapeControlCharacters, printNote, showProgress } from './output.js';
import { buildReportRows, REPORT_COLUMNS } from './reportRows.js';

async function writeToStdout(text) {
  showProgress('');
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

function formatRows(rows, options) {
  return stringify(rows, {
    escape_formulas: true,
    cast: { string: escapeControlCharacters },
    ...options,
  });
}

async function writeReport({ date, bom }, writeText) {
  const day = { date: parseDateOption(date), timeZone: readSetting('TIME_ZONE') };
  let serviceCount = 0;
  await runWithDatabase(async (pool) => {
    await writeText(formatRows([REPORT_COLUMNS], { bom }));
    await readDayReport(pool, day, async (roster) => {
      await writeText(formatRows(buildReportRows(roster, day)));
      serviceCount += 1;
      showProgress(`Services written: ${serviceCount}`);
    });
  });
  showProgress('');
  if (serviceCount === 0) printNote(`There are no services on ${day.date}.`);
}

async function runReport(options) {
  if (!options.out) return writeReport(options, writeToStdout);
  // The file is written last, so that a failure leaves an existing one intact.
  const chunks = [];
  await writeReport(options, (text) => chunks.push(text));
  await accessFile(resolveUserPath(options.out), (path) =>
    writeFile(path, chunks, { mode: 0o600 }),
  );
}

export function addReportCommand(program) {
  program
    .command('report')
    .description('print a CSV of every expected student and what was recorded')
    .addOption(createDateOption().makeOptionMandatory())
    .option('--out <file>', 'write to this file instead of standard output')
    .option('--bom', 'start with a byte-order mark, which Excel needs to show accents')
    .action(runReport);
}
