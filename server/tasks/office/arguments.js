import { getSystemErrorMap } from 'node:util';
import { UserError } from '../../userError.js';
import { cleanText } from '../import/cellText.js';
import { quoteValue } from '../import/faultList.js';

/** Parses a command's argument with the schema of a cell, or throws a UserError naming `label`. */
export function parseArgument(label, text, schema) {
  const result = schema.safeParse(cleanText(text));
  if (result.success) return result.data;
  throw new UserError(`${label} ${quoteValue(text)} ${result.error.issues[0].message}.`);
}

/** Returns `operation(path)`, converting a system error to a UserError that names `path`. */
export async function accessFile(path, operation) {
  try {
    return await operation(path);
  } catch (error) {
    if (!error.syscall) throw error;
    const [, description] = getSystemErrorMap().get(error.errno);
    throw new UserError(`Cannot use the file ${path}: ${description}.`);
  }
}
