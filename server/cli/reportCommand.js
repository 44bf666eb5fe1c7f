import { once } from 'node:events';
import { stringify } from 'csv-stringify/sync';
import { readSetting } from '../settings.js';
import { readDayReport } from '../tasks/office/dayRosters.js';
import { createDateOption, parseDateOption } from './dates.js';
import { runWithDatabase } from './environment.js';
import { escapeControlCharacters, printNote, showProgress } from './output.js';
import { buildReportRows, REPORT_COLUMNS } from './reportRows.js';

async function writeRows(rows, options) {
  const text = stringify(rows, {
    escape_formulas: true,
    cast: { string: escapeControlCharacters },
    ...options,
  });
  showProgress('');
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

async function runReport({ date, bom }) {
  const day = { date: parseDateOption(date), timeZone: readSetting('TIME_ZONE') };
  let serviceCount = 0;
  await runWithDatabase(async (pool) => {
    await writeRows([REPORT_COLUMNS], { bom });
    await readDayReport(pool, day, async (roster) => {
      await writeRows(buildReportRows(roster, day));
      serviceCount += 1;
      showProgress(`Services written: ${serviceCount}`);
    });
  });
  showProgress('');
  if (serviceCount === 0) printNote(`There are no services on ${day.date}.`);
}

export function addReportCommand(program) {
  program
    .command('report')
    .description('print a CSV of every expected student and what was recorded')
    .addOption(createDateOption().makeOptionMandatory())
    .option('--bom', 'start with a byte-order mark, which Excel needs to show accents')
    .action(runReport);
}
