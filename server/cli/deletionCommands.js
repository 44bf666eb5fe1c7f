import { readSetting } from '../settings.js';
import { completeDeletionRequest, listDeletionRequests } from '../tasks/office/deletions.js';
import { formatInstant, formatLastSync, parseDateOption } from './dates.js';
import { runWithDatabase } from './environment.js';
import { printOpenServices } from './monitorCommands.js';
import { printLine, printTable } from './output.js';
import { getMonitorName } from './recordText.js';

async function runList() {
  const timeZone = readSetting('TIME_ZONE');
  const requests = await runWithDatabase(listDeletionRequests);
  printTable(
    ['Id', 'Status', 'Requested', 'Username', 'Name', 'Last sync'],
    requests.map((request) => [
      request.id,
      request.status,
      formatInstant(request.createdAt, timeZone),
      request.username ?? '',
      getMonitorName(request),
      formatLastSync(request, timeZone),
    ]),
  );
}

async function runComplete(requestId) {
  const today = parseDateOption('today');
  const openServices = await runWithDatabase((pool) =>
    completeDeletionRequest(pool, requestId, today),
  );
  printLine("Removed the monitor's name, phone, login and device ids, and disabled the account.");
  printOpenServices(openServices);
}

export function addDeletionCommands(program) {
  const deletions = program.command('deletions').description("handle monitors' deletion requests");
  deletions.command('list').description('list the requests, open ones first').action(runList);
  deletions
    .command('complete <id>')
    .description("remove the monitor's personal data permanently; the children's records stay")
    .action(runComplete);
}
