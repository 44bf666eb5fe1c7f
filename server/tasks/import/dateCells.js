import { DateTime } from 'luxon';
import { z } from 'zod';
import { memoizeParser, rejectValue } from './cellSchemas.js';
import { quoteValue } from './faultList.js';

// The range excludes most wrong readings of a two-digit year: 14/03/27 is not in 2014.
const MIN_YEAR = 2020;
const MAX_YEAR = 2099;

// The formats apply to the output of normalizeDateText.
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  ...['MMM', 'MMMM'].flatMap((month) => [`d ${month} yy`, `${month} d yy`, `yyyy ${month} d`]),
];
const FORMATS_BY_FIELD_ORDER = { monthFirst: 'M d yy', dayFirst: 'd M yy', yearFirst: 'yy MM dd' };
const FIELD_ORDERS = Object.keys(FORMATS_BY_FIELD_ORDER);

/** Removes a weekday, a midnight time and ordinal suffixes, and separates the fields by spaces. */
function normalizeDateText(text) {
  return text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/[T ](0?0:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)?|12:00(:00)? ?AM)$/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .trim();
}

function parseWithFormat(text, format) {
  const date = DateTime.fromFormat(text, format, { locale: 'en-US', zone: 'utc' });
  return date.year >= MIN_YEAR && date.year <= MAX_YEAR ? date.toISODate() : undefined;
}

function listReadings(dateCell, fieldOrders) {
  return [...new Set(fieldOrders.map((order) => dateCell.datesByOrder[order]))].filter(Boolean);
}

const parseDateCell = memoizeParser((text) => {
  const fields = normalizeDateText(text);
  const date = UNAMBIGUOUS_FORMATS.map((format) => parseWithFormat(fields, format)).find(Boolean);
  const entries = FIELD_ORDERS.map((order) => [
    order,
    date ?? parseWithFormat(fields, FORMATS_BY_FIELD_ORDER[order]),
  ]);
  return { text, datesByOrder: Object.fromEntries(entries) };
});

/** Parses a date to a date cell, which holds its reading in each field order. */
export const dateCellSchema = z.string().transform((text, context) => {
  const dateCell = parseDateCell(text);
  return listReadings(dateCell, FIELD_ORDERS).length > 0
    ? dateCell
    : rejectValue(context, `is not a date from ${MIN_YEAR} to ${MAX_YEAR}. Write it as YYYY-MM-DD`);
});

/**
 * Infers the field order from all `dateCells` of a file: 25/03/2027 settles 03/04/2027.
 * Returns a function from a date cell to `{ date }`, or to `{ fault }` if it remains ambiguous.
 */
export function createDateResolver(dateCells) {
  const commonOrders = FIELD_ORDERS.filter((order) =>
    dateCells.every((dateCell) => dateCell.datesByOrder[order]),
  );
  // A file that mixes field orders settles none.
  const fieldOrders = commonOrders.length > 0 ? commonOrders : FIELD_ORDERS;
  return (dateCell) => {
    const dates = listReadings(dateCell, fieldOrders);
    if (dates.length === 1) return { date: dates[0] };
    const alternatives = dates.join(' or ');
    return {
      fault: `${quoteValue(dateCell.text)} could mean ${alternatives}. Write it as YYYY-MM-DD.`,
    };
  };
}
