import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { FileRefusedError } from './faultList.js';

const MAX_FILE_MEGABYTES = 100;
export const MAX_ROW_COUNT = 1_000_000;

/** Number of non-empty lines at the top of a file in which the header must appear. */
export const HEADER_SEARCH_LINE_COUNT = 50;

export function createRowLimitError() {
  return new FileRefusedError([
    `It has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
  ]);
}

// An approximate count that refuses an oversized file without parsing it. Lines that contain only
// delimiters are not counted, because a spreadsheet may append a million of them.
function checkLineCount(text) {
  const nonEmptyLinePattern = /[^\s,;"][^\n]*/g;
  for (let lineCount = 0; nonEmptyLinePattern.test(text); lineCount += 1) {
    if (lineCount >= MAX_ROW_COUNT + HEADER_SEARCH_LINE_COUNT) throw createRowLimitError();
  }
}

function createEncodingError(text) {
  const line = text.slice(0, text.search(/[\0\ufffd]/)).split('\n').length;
  return new FileRefusedError([
    `Line ${line}: the file is not UTF-8 text. Save it as "CSV UTF-8", then import it again.`,
  ]);
}

/** Reads a UTF-8 file within the size limits. Returns its text with LF line ends and no BOM. */
export async function readCsvText(path) {
  const { size } = await stat(path);
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new FileRefusedError([
      `It is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
    ]);
  }
  const bytes = await readFile(path);
  const text = new TextDecoder().decode(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  if (!isUtf8(bytes) || bytes.includes(0)) throw createEncodingError(text);
  checkLineCount(text);
  return text;
}
