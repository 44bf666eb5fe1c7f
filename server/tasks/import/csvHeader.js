import { parse } from 'csv-parse/sync';
import { FileRefusedError } from './faultList.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

export const PARSE_OPTIONS = {
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** Reduces `Student ID`, `studentId` and `student_id` to the same key. */
export function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function listCandidates(text, columnNames) {
  return DELIMITERS.flatMap((delimiter) => {
    const records = parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSE_OPTIONS,
      delimiter,
      info: true,
      skip_records_with_error: true,
      to: HEADER_SEARCH_LINE_COUNT,
    });
    return records.map(({ record, info }) => {
      const keys = record.map(normalizeHeading);
      const matchCount = columnNames.filter((name) => keys.includes(normalizeHeading(name))).length;
      return { delimiter, headings: record, keys, line: info.lines, matchCount };
    });
  });
}

/**
 * Finds the line and the delimiter that give the most columns of `format`.
 *
 * @returns `{ line, delimiter, cellCount, columns, ignoredHeadings }`. Each column is
 *   `{ name, schema, index }`; `index` is -1 for an optional column that the file lacks.
 */
export function findHeader(text, { schemas, optionalColumns }, faults) {
  const columnNames = Object.keys(schemas);
  const requiredNames = columnNames.filter((name) => !optionalColumns.includes(name));
  const [header] = listCandidates(text, columnNames).sort(
    (first, second) => second.matchCount - first.matchCount,
  );
  if (!header?.matchCount) {
    throw new FileRefusedError([
      `Line 1: there is no header. Add a line that names the columns ${requiredNames.join(', ')}.`,
    ]);
  }

  const { line, delimiter, headings, keys } = header;
  const columns = columnNames.map((name) => {
    const key = normalizeHeading(name);
    const index = keys.indexOf(key);
    if (index === -1 && requiredNames.includes(name)) {
      faults.add(line, name, 'the header lacks this column. Add it, or correct its heading.');
    }
    if (index !== keys.lastIndexOf(key)) {
      faults.add(line, name, 'the header has this column twice. Remove or rename one.');
    }
    return { name, schema: schemas[name], index };
  });
  faults.throwIfAny();

  const ignoredHeadings = headings.filter(
    (heading, index) => heading.trim() && !columns.some((column) => column.index === index),
  );
  return { line, delimiter, cellCount: headings.length, columns, ignoredHeadings };
}
