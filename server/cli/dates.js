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

// A report formats many instants of the same minute, and a time zone conversion is slow.
const textsByMinute = new Map();

/** Formats the ISO 8601 `instant` as `YYYY-MM-DD HH:mm` in `timeZone`, and null as ''. */
export function formatInstant(instant, timeZone) {
  if (!instant) return '';
  const key = `${instant.slice(0, 'YYYY-MM-DDTHH:mm'.length)} ${timeZone}`;
  if (!textsByMinute.has(key)) {
    textsByMinute.set(key, `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`);
  }
  return textsByMinute.get(key);
}

export function formatLastSync({ lastSyncAt }, timeZone) {
  return formatInstant(lastSyncAt, timeZone) || 'never';
}
