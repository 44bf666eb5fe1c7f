import pg from 'pg';
import { isDatabaseUnavailable } from '../sql/availability.js';
import { UserError } from '../userError.js';

const CLEAR_LINE = '\r\x1b[K';

// Control characters, and the bidirectional overrides that reorder a line.
const CONTROL_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Replaces each character that a terminal would interpret with a `\uXXXX` escape. */
export function escapeControlCharacters(text) {
  return text.replace(
    CONTROL_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Shows `text` in place of the previous progress text, if standard error is a terminal. */
export function showProgress(text) {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + text);
}

function writeLine(stream, text) {
  showProgress('');
  stream.write(`${escapeControlCharacters(text)}\n`);
}

/** Writes one line of a result to standard output. */
export function printLine(text) {
  writeLine(process.stdout, text);
}

/** Writes one line of a warning or an error to standard error. */
export function printNote(text) {
  writeLine(process.stderr, text);
}

export function printTable(headings, rows) {
  const table = [headings, ...rows].map((row) => row.map(escapeControlCharacters));
  const widths = headings.map((_, index) =>
    table.reduce((width, row) => Math.max(width, row[index].length), 0),
  );
  for (const row of table) {
    const paddedCells = row.map((cell, index) => cell.padEnd(widths[index]));
    printLine(paddedCells.join('  ').trimEnd());
  }
}

/** Prints an expected error as plain sentences, and any other with its stack trace. */
export function printError(error) {
  if (error instanceof UserError) {
    [error.message, ...(error.details ?? [])].forEach(printNote);
  } else if (isDatabaseUnavailable(error)) {
    printNote(`The database did not finish the command (${error.message}): run it again.`);
  } else if (error instanceof pg.DatabaseError) {
    printNote(`The database refused the command, and nothing was changed: ${error.message}.`);
  } else {
    error.stack.split('\n').forEach(printNote);
  }
}

/** Returns `1 card` or `2 cards`. */
export function formatQuantity(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
