import { Option } from 'commander';
import { addDays, getLocalDate, getLocalTime } from '../../domain/calendar.js';
import { readSetting } from '../settings.js';
import { createDateResolver, dateCellSchema } from '../tasks/import/dateCells.js';
import { parseArgument } from '../tasks/office/arguments.js';
import { UserError } from '../userError.js';

const DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

export function createDateOption() {
  return new Option('--date <date>', 'YYYY-MM-DD, yesterday, today or tomorrow');
}

/** Parses the value of `--date` to `YYYY-MM-DD`. It accepts every spelling that a file may use. */
export function parseDateOption(text) {
  const dayOffset = DAY_OFFSETS.get(text.trim().toLowerCase());
  if (dayOffset !== undefined) {
    return addDays(getLocalDate(Date.now(), readSetting('TIME_ZONE')), dayOffset);
  }
  const dateCell = parseArgument('The date', text, dateCellSchema);
  const { date, fault } = createDateResolver([dateCell])(dateCell);
  if (fault) throw new UserError(`The date ${fault}`);
  return date;
}

/** Formats `instant` as `YYYY-MM-DD HH:mm` in `timeZone`, and null as an empty string. */
export function formatInstant(instant, timeZone) {
  return instant ? `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}` : '';
}

export function formatLastSync(monitor, timeZone) {
  return formatInstant(monitor.lastSyncAt, timeZone) || 'never';
}
