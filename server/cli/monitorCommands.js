import { readSetting } from '../settings.js';
import {
  addMonitor,
  disableMonitor,
  enableMonitor,
  listMonitors,
  resetPassword,
} from '../tasks/office/monitors.js';
import { formatLastSync, parseDateOption } from './dates.js';
import { runWithDatabase } from './environment.js';
import { formatQuantity, printLine, printNote, printTable } from './output.js';

async function runAdd(username, { name, email, phone }) {
  const phoneRegion = readSetting('PHONE_REGION');
  const account = await runWithDatabase((pool) =>
    addMonitor(pool, { username, fullName: name, email, phone, phoneRegion }),
  );
  printLine(`Created ${account.username}. The password is shown only this once:`);
  printLine(account.password);
}

async function runReset(username) {
  const password = await runWithDatabase((pool) => resetPassword(pool, username));
  printLine(`Signed ${username} out of every phone. The new password is shown only this once:`);
  printLine(password);
}

/** Warns about the services that a monitor who can no longer sign in still has. */
export function printOpenServices({ count, firstDate }) {
  if (count === 0) return;
  printNote(
    `This monitor still has ${formatQuantity(count, 'service')}, from ${firstDate}. ` +
      'Use "service reassign", or import a services file that names another monitor.',
  );
}

async function runDisable(username) {
  const today = parseDateOption('today');
  const openServices = await runWithDatabase((pool) => disableMonitor(pool, username, today));
  printLine(`Disabled ${username}.`);
  printOpenServices(openServices);
}

async function runEnable(username) {
  await runWithDatabase((pool) => enableMonitor(pool, username));
  printLine(`Enabled ${username}.`);
}

async function runList() {
  const timeZone = readSetting('TIME_ZONE');
  const monitors = await runWithDatabase(listMonitors);
  printTable(
    ['Username', 'Name', 'E-mail', 'Phone', 'Account', 'Last sync'],
    monitors.map((monitor) => [
      monitor.username,
      monitor.fullName ?? '',
      monitor.email ?? '',
      monitor.phone ?? '',
      monitor.active ? 'enabled' : 'disabled',
      formatLastSync(monitor, timeZone),
    ]),
  );
}

export function addMonitorCommands(program) {
  const monitor = program.command('monitor').description("manage monitors' accounts");
  monitor
    .command('add <username>')
    .description('create an account and print its password')
    .requiredOption('--name <name>', "the monitor's full name")
    .option('--email <address>', 'an e-mail address, which also works as the login')
    .option('--phone <number>', "the monitor's phone number")
    .action(runAdd);
  monitor
    .command('reset <username>')
    .description('print a new password and sign out every phone')
    .action(runReset);
  monitor.command('disable <username>').description('lock an account').action(runDisable);
  monitor.command('enable <username>').description('unlock an account').action(runEnable);
  monitor.command('list').description('list the accounts, each with its last sync').action(runList);
}
