import { printError } from './cli/output.js';
import { buildProgram } from './cli/program.js';

// The reader closed the pipe, as `head` does.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await buildProgram().parseAsync();
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
