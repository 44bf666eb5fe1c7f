import { Command } from 'commander';
import { addCardsCommand } from './cardsCommand.js';
import { addDeletionCommands } from './deletionCommands.js';
import { addImportCommand } from './importCommand.js';
import { addMonitorCommands } from './monitorCommands.js';
import { printNote } from './output.js';
import { addReportCommand } from './reportCommand.js';
import { addServiceCommands } from './serviceCommands.js';
import { addStudentCommands } from './studentCommands.js';

const SETTINGS_HELP = `
Settings, read from the environment:
  DATABASE_URL  PostgreSQL's address
  TIME_ZONE     the company's time zone, such as America/New_York
  PHONE_REGION  the country of phone numbers written without +, such as US`;

export function buildProgram() {
  const program = new Command('npm run admin --')
    .description("The transport office's tool. The manual is docs/office.md.")
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError('Add --help to see how to use this command.')
    .configureOutput({ outputError: (text) => text.trimEnd().split('\n').forEach(printNote) });
  addImportCommand(program);
  addMonitorCommands(program);
  addServiceCommands(program);
  addStudentCommands(program);
  addCardsCommand(program);
  addReportCommand(program);
  addDeletionCommands(program);
  return program;
}
