import { UserError } from '../../userError.js';

const MAX_LISTED_FAULTS = 20;
const MAX_QUOTED_LENGTH = 60;

/** The refusal of a whole file. `details` has one line for each fault. */
export class FileRefusedError extends UserError {
  constructor(details) {
    super('The file was refused, and nothing was changed.');
    this.details = details;
  }
}

/** Quotes a cell's value for a message, truncating it if it is long. */
export function quoteValue(value) {
  const text = String(value ?? '');
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}

function formatFault({ line, column, message }) {
  return `Line ${line}${column ? `, column ${column}` : ''}: ${message}`;
}

/** Collects the faults of one file, so that one refusal lists all of them. */
export function createFaultList() {
  const faults = [];

  function throwIfAny() {
    if (faults.length === 0) return;
    const details = faults
      .toSorted((first, second) => first.line - second.line)
      .slice(0, MAX_LISTED_FAULTS)
      .map(formatFault);
    if (faults.length > MAX_LISTED_FAULTS) {
      details.push('There are more faults. Correct these, then import the file again.');
    }
    throw new FileRefusedError(details);
  }

  return {
    /** The number of faults at which `add` throws. A query for faults needs no more rows. */
    capacity: MAX_LISTED_FAULTS + 1,
    add(line, column, message) {
      faults.push({ line, column, message });
      if (faults.length > MAX_LISTED_FAULTS) throwIfAny();
    },
    throwIfAny,
  };
}
