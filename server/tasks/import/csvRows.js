import { CsvError, parse } from 'csv-parse/sync';
import { accessFile } from '../office/arguments.js';
import { cleanCell } from './cellText.js';
import { findHeader, normalizeHeading, PARSE_OPTIONS } from './csvHeader.js';
import { readCsvText } from './csvText.js';
import { FileRefusedError, quoteValue } from './faultList.js';

const MAX_ROW_COUNT = 1_000_000;
const PROGRESS_INTERVAL_ROWS = 5000;

function skipLines(text, lineCount) {
  let offset = 0;
  for (let line = 0; line < lineCount; line += 1) {
    offset = text.indexOf('\n', offset) + 1;
    if (offset === 0) return '';
  }
  return text.slice(offset);
}

// Counts lines, so that an oversized file is refused without being parsed. Lines that contain only
// delimiters are not counted, because a spreadsheet may append a million of them.
function checkRowCount(body) {
  const nonEmptyLinePattern = /[^\s,;|"][^\n]*/g;
  let lineCount = 0;
  while (lineCount <= MAX_ROW_COUNT && nonEmptyLinePattern.test(body)) lineCount += 1;
  if (lineCount > MAX_ROW_COUNT) {
    throw new FileRefusedError([
      `It has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
    ]);
  }
}

function countLineBreaks(record) {
  return record.join('').split('\n').length - 1;
}

// With relax_quotes, a quote that is never closed stays in its cell, which absorbs later lines.
function hasUnclosedQuote(record) {
  return record.some((cell) => cell.startsWith('"') && cell.includes('\n'));
}

/** Calls `onRecord(cells, line)` for each non-empty record of `body`, the text below the header. */
function forEachRecord(body, header, faults, onRecord) {
  const addQuoteFault = (line) =>
    faults.add(line, null, 'a quotation mark (") is never closed. Close it or remove it.');
  let lastLine = header.line;
  try {
    parse(body, {
      ...PARSE_OPTIONS,
      delimiter: header.delimiter,
      on_record(record, { lines }) {
        lastLine = header.line + lines;
        const line = lastLine - countLineBreaks(record);
        const cells = record.map(cleanCell);
        if (hasUnclosedQuote(record)) addQuoteFault(line);
        else if (cells.some(Boolean)) onRecord(cells, line);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const emptyLineCount = skipLines(body, lastLine - header.line).search(/[^\n]/);
    addQuoteFault(lastLine + emptyLineCount + 1);
  }
}

function isRepeatedHeader(cells, { columns }) {
  return columns.every(
    ({ name, index }) =>
      index === -1 || normalizeHeading(cells[index] ?? '') === normalizeHeading(name),
  );
}

function parseRow(cells, line, header, faults) {
  if (cells.slice(header.cellCount).some(Boolean)) {
    faults.add(
      line,
      null,
      `it has ${cells.length} cells, but the header has ${header.cellCount}. ` +
        `Put quotation marks around any value that contains ${JSON.stringify(header.delimiter)}.`,
    );
    return null;
  }
  const row = { line };
  let isValid = true;
  for (const { name, schema, index } of header.columns) {
    const cell = cells[index] || undefined;
    const result = schema.safeParse(cell);
    row[name] = result.data;
    if (!result.success) {
      const cause = `${quoteValue(cell)} ${result.error.issues[0].message}.`;
      faults.add(line, name, cell ? cause : 'it is empty. Fill it in.');
      isValid = false;
    }
  }
  return isValid ? row : null;
}

/**
 * Reads a CSV file and validates each cell. An invalid row is reported in `faults` and omitted.
 *
 * @param format `{ schemas, optionalColumns }`. `schemas` maps each column name to a zod schema,
 *   which receives undefined for an empty cell.
 * @returns `{ rows, ignoredHeadings }`. A row has `line` and one property for each column.
 */
export async function readCsvRows(path, format, { faults, onProgress }) {
  const text = await accessFile(path, readCsvText);
  const header = findHeader(text, format, faults);
  const body = skipLines(text, header.line);
  checkRowCount(body);

  const rows = [];
  forEachRecord(body, header, faults, (cells, line) => {
    const row = isRepeatedHeader(cells, header) ? null : parseRow(cells, line, header, faults);
    if (!row) return;
    rows.push(row);
    if (rows.length % PROGRESS_INTERVAL_ROWS === 0) onProgress(`Reading line ${line}`);
  });
  return { rows, ignoredHeadings: header.ignoredHeadings };
}
