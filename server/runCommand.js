import { UserError } from './userError.js';

/** Runs an entry point. A UserError is printed as one line and sets the exit code to 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
