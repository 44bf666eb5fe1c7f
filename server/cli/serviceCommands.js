import { Option } from 'commander';
import { cancelServices, reassignService, restoreServices } from '../tasks/office/services.js';
import { UserError } from '../userError.js';
import { createDateOption, parseDateOption } from './dates.js';
import { runWithDatabase } from './environment.js';
import { formatQuantity, printLine, printNote } from './output.js';

function parseSelection({ date, route, all }) {
  if (route === undefined && !all) throw new UserError('Give --route NAME or --all.');
  return { date: parseDateOption(date), routeName: route };
}

async function runCancel(options) {
  const selection = parseSelection(options);
  const services = await runWithDatabase((pool) => cancelServices(pool, selection));
  printLine(`Cancelled ${formatQuantity(services.length, 'service')} on ${selection.date}.`);
  for (const { routeName } of services.filter(({ status }) => status === 'in_progress')) {
    printNote(`${routeName} had already started, so children may be aboard. Call its monitor.`);
  }
}

async function runRestore(options) {
  const selection = parseSelection(options);
  const services = await runWithDatabase((pool) => restoreServices(pool, selection));
  printLine(`Restored ${formatQuantity(services.length, 'service')} on ${selection.date}.`);
}

async function runReassign(options) {
  const selection = parseSelection(options);
  const { routeName, monitor } = await runWithDatabase((pool) =>
    reassignService(pool, selection, options.monitor),
  );
  printLine(
    `${routeName} on ${selection.date} is now with ${monitor.fullName} (${monitor.username}).`,
  );
}

function addDayCommand(parent, name) {
  return parent
    .command(name)
    .addOption(createDateOption().makeOptionMandatory())
    .option('--route <name>', "only this route's service")
    .addOption(new Option('--all', 'every service of the day').conflicts('route'));
}

export function addServiceCommands(program) {
  const service = program.command('service').description("change one day's services");
  addDayCommand(service, 'cancel')
    .description('cancel services that are not completed')
    .action(runCancel);
  addDayCommand(service, 'restore').description('undo a cancellation').action(runRestore);
  service
    .command('reassign')
    .description('hand a service to a substitute')
    .addOption(createDateOption().makeOptionMandatory())
    .requiredOption('--route <name>', "the service's route")
    .requiredOption('--monitor <username>', 'the substitute')
    .action(runReassign);
}
