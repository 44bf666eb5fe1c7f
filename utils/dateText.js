import { STRINGS } from '../constants/strings.js';
import { countDaysBetween, getLocalDate, getLocalTime } from '../domain/calendar.js';

// A `YYYY-MM-DD` date parses as midnight UTC, so it must be formatted in UTC.
function createDayFormatter(options) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    day: 'numeric',
    ...options,
  });
  return (date) => formatter.format(new Date(date));
}

/** Formats a date as "Fri, Jan 8". */
export const formatShortDay = createDayFormatter({ weekday: 'short', month: 'short' });

/** Formats a date as "Friday, January 8". */
export const formatLongDay = createDayFormatter({ weekday: 'long', month: 'long' });

/** Formats a date as "Fri, Jan 8, 2027". */
export const formatDayWithYear = createDayFormatter({
  weekday: 'short',
  month: 'short',
  year: 'numeric',
});

/** Formats `date` as "Today", "Tomorrow", "3 days ago" and so on. */
export function formatRelativeDay(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return STRINGS.date.today;
  if (dayOffset === 1) return STRINGS.date.tomorrow;
  if (dayOffset === -1) return STRINGS.date.yesterday;
  return dayOffset > 0 ? STRINGS.date.daysAhead(dayOffset) : STRINGS.date.daysAgo(-dayOffset);
}

/** Formats an instant as "Fri, Jan 8, 07:42" in `timeZone`. */
export function formatInstant(instant, timeZone) {
  return `${formatShortDay(getLocalDate(instant, timeZone))}, ${getLocalTime(instant, timeZone)}`;
}
