import {
  lockServices,
  markServicesCancelled,
  markServiceRestored,
  selectServiceInProgress,
  updateServiceMonitor,
} from '../../sql/office/services.js';
import { runOfficeTransaction } from '../../sql/office/transactions.js';
import { UserError } from '../../userError.js';
import { requireMonitor, requireRoute } from './lookups.js';

// A `selection` is `{ date, routeName }`. Without `routeName` it is every service of the date.

async function requireServices(client, { date, routeName }) {
  const route = routeName === undefined ? null : await requireRoute(client, routeName);
  const services = await lockServices(client, date, route?.id);
  if (services.length > 0) return services;
  throw new UserError(`${route ? `${route.name} has` : 'There is'} no service on ${date}.`);
}

async function checkMonitorIsFree(client, monitorId, service) {
  const otherService = await selectServiceInProgress(client, monitorId);
  if (!otherService || otherService.id === service.id) return;
  throw new UserError(
    `${service.routeName} has started, and the monitor is running ${otherService.routeName} of ` +
      `${otherService.date}. That service must end first.`,
  );
}

/** Cancels the selected services that are not completed. Returns them with their former status. */
export function cancelServices(pool, selection) {
  return runOfficeTransaction(pool, async (client) => {
    const services = await requireServices(client, selection);
    if (services.every(({ status }) => status === 'completed')) {
      throw new UserError('A completed service cannot be cancelled.');
    }
    const openServices = services.filter(
      ({ status }) => status === 'scheduled' || status === 'in_progress',
    );
    const serviceIds = openServices.map(({ id }) => id);
    await markServicesCancelled(client, serviceIds);
    return openServices;
  });
}

/** Gives the selected cancelled services their former status again, and returns them. */
export function restoreServices(pool, selection) {
  return runOfficeTransaction(pool, async (client) => {
    const services = await requireServices(client, selection);
    const cancelledServices = services.filter(({ status }) => status === 'cancelled');
    for (const service of cancelledServices) {
      if (service.startedAt) await checkMonitorIsFree(client, service.monitorId, service);
      await markServiceRestored(client, service.id);
    }
    return cancelledServices;
  });
}

/** Assigns one service, with its status and records, to `username`. */
export function reassignService(pool, selection, username) {
  return runOfficeTransaction(pool, async (client) => {
    const monitor = await requireMonitor(client, username);
    if (!monitor.active) {
      throw new UserError(`The account ${monitor.username} is disabled. See "monitor enable".`);
    }
    const [service] = await requireServices(client, selection);
    const { routeName, status } = service;
    if (status === 'completed' || status === 'cancelled') {
      throw new UserError(
        `${routeName} on ${selection.date} is ${status}, so it cannot be reassigned.`,
      );
    }
    if (status === 'in_progress') await checkMonitorIsFree(client, monitor.id, service);
    await updateServiceMonitor(client, service.id, monitor.id);
    return { routeName, monitor };
  });
}
