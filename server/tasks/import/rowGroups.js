import { quoteValue } from './faultList.js';

/** Returns a Map from each `getKey(row)` to its rows, in their original order. */
export function groupRows(rows, getKey) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (rowsByKey.has(key)) rowsByKey.get(key).push(row);
    else rowsByKey.set(key, [row]);
  }
  return rowsByKey;
}

/**
 * Merges `columns` of the `rows` that describe one `subject`, such as `student "007"`. An empty
 * cell takes another row's value. The first row that contradicts a value is reported in `faults`.
 */
export function mergeRows(rows, columns, subject, faults) {
  const merged = { line: rows[0].line };
  for (const column of columns) {
    const filledRows = rows.filter((row) => row[column] !== undefined);
    merged[column] = filledRows[0]?.[column];
    const conflictingRow = filledRows.find((row) => row[column] !== merged[column]);
    if (conflictingRow) {
      faults.add(
        conflictingRow.line,
        column,
        `${subject} has ${quoteValue(conflictingRow[column])} here, but ` +
          `${quoteValue(merged[column])} on line ${filledRows[0].line}. Correct one of them.`,
      );
    }
  }
  return merged;
}
