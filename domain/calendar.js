import { CACHE_RADIUS_DAYS, CONTACT_RETENTION_DAYS } from './limits.js';

const DAY_MS = 86_400_000;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

function getLocalParts(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** Returns the `YYYY-MM-DD` date of `instant` (ISO 8601 or epoch milliseconds) in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const { year, month, day } = getLocalParts(instant, timeZone);
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` time of `instant` (ISO 8601 or epoch milliseconds) in `timeZone`. */
export function getLocalTime(instant, timeZone) {
  const { hour, minute } = getLocalParts(instant, timeZone);
  return `${hour}:${minute}`;
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Tests whether `date` lies in `range`, both ends included. */
export function isDateInRange(date, range) {
  return range.from <= date && date <= range.to;
}

/** Returns the date range that a phone caches and that route search covers. */
export function getCacheRange(today) {
  return { from: addDays(today, -CACHE_RADIUS_DAYS), to: addDays(today, CACHE_RADIUS_DAYS) };
}

/** Returns the range of service dates that entitles a monitor to QR tokens and guardians. */
export function getContactRange(today) {
  return { from: addDays(today, -CONTACT_RETENTION_DAYS), to: addDays(today, CACHE_RADIUS_DAYS) };
}
