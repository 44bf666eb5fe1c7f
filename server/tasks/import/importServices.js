import { countDaysBetween } from '../../../domain/calendar.js';
import { selectMonitors } from '../../sql/office/monitors.js';
import {
  saveStagedServices,
  selectConflictingPeriods,
  selectDisabledAssignments,
  selectEmptyPeriods,
  stageServices,
  unstageProtectedServices,
} from '../../sql/office/serviceImport.js';
import { nameSchema } from './cellSchemas.js';
import { createDateResolver, dateCellSchema } from './dateCells.js';
import { FileRefusedError, quoteValue } from './faultList.js';
import { resolveRouteIds } from './routeLookup.js';

const MAX_PERIOD_DAYS = 366;
const MAX_FILE_DAYS = 5_000_000;

const SKIP_REASONS_BY_STATUS = {
  scheduled: 'is with a substitute',
  in_progress: 'has started',
  completed: 'is completed',
  cancelled: 'is cancelled',
};

export function getServicesFormat() {
  const schemas = {
    route: nameSchema,
    monitor: nameSchema.toLowerCase(),
    vehicle: nameSchema.default(''),
    date: dateCellSchema,
    until: dateCellSchema.optional(),
  };
  return { schemas, optionalColumns: ['until'] };
}

/** Sets `first_date`, `last_date` and `dayCount` on each row whose dates are valid. */
function resolveDates(rows, faults) {
  const dateCells = rows.flatMap((row) => (row.until ? [row.date, row.until] : [row.date]));
  const resolveDate = createDateResolver(dateCells);
  for (const row of rows) {
    const first = resolveDate(row.date);
    const last = row.until ? resolveDate(row.until) : {};
    if (first.fault) faults.add(row.line, 'date', first.fault);
    if (last.fault) faults.add(row.line, 'until', last.fault);
    if (first.fault || last.fault) continue;

    const dayCount = countDaysBetween(first.date, last.date ?? first.date) + 1;
    if (dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS) {
      Object.assign(row, { first_date: first.date, last_date: last.date, dayCount });
    } else {
      faults.add(row.line, 'until', `${last.date} must be within the year from ${first.date}.`);
    }
  }
}

/** Sets `monitor_id` on each row whose monitor exists. */
async function resolveMonitorIds(client, rows, faults) {
  const monitors = await selectMonitors(client);
  const idsByUsername = new Map(monitors.map((monitor) => [monitor.username, monitor.id]));
  for (const row of rows) {
    row.monitor_id = idsByUsername.get(row.monitor);
    if (row.monitor_id) continue;
    faults.add(
      row.line,
      'monitor',
      `no monitor has the username ${quoteValue(row.monitor)}. Correct it, or run "monitor add".`,
    );
  }
}

function checkDayCount(periods) {
  if (periods.reduce((sum, period) => sum + period.dayCount, 0) <= MAX_FILE_DAYS) return;
  throw new FileRefusedError([
    `Its rows cover more than ${MAX_FILE_DAYS.toLocaleString('en-US')} days in all. ` +
      'Split it into smaller files.',
  ]);
}

async function checkPeriods(client, faults) {
  for (const { line } of await selectEmptyPeriods(client, faults.capacity)) {
    faults.add(line, 'until', 'the row covers no weekday. Empty this cell for a weekend service.');
  }
  for (const conflict of await selectConflictingPeriods(client, faults.capacity)) {
    faults.add(
      conflict.line,
      conflict.column,
      `line ${conflict.earlierLine} gives this route another ${conflict.column} on ` +
        `${conflict.date}. Correct one of them.`,
    );
  }
}

/** Saves the services in `rows`, except those that were started, cancelled or reassigned. */
export async function importServices(client, rows, { faults, onProgress }) {
  resolveDates(rows, faults);
  await resolveMonitorIds(client, rows, faults);
  const resolvedRows = await resolveRouteIds(client, rows, faults);
  const periods = resolvedRows.filter((row) => row.monitor_id && row.first_date);
  checkDayCount(periods);

  await stageServices(client, periods, onProgress);
  await checkPeriods(client, faults);
  const protectedServices = await unstageProtectedServices(client);
  for (const { line } of await selectDisabledAssignments(client, faults.capacity)) {
    faults.add(line, 'monitor', 'the account is disabled. Name another, or run "monitor enable".');
  }
  faults.throwIfAny();

  const skipped = protectedServices.map(({ line, routeName, date, status }) => ({
    line,
    reason: `${quoteValue(routeName)} on ${date} ${SKIP_REASONS_BY_STATUS[status]}`,
  }));
  return { counts: { services: await saveStagedServices(client) }, skipped };
}
