import { createServiceState } from '../../domain/serviceState.js';
import { lockMonitorsAndServices, readOpContext } from '../sql/opReads.js';

/**
 * Locks and loads what the ops of `requests` name. Returns the `monitorState` argument of
 * `applyOpBatch` for each monitor, by monitor id.
 */
export async function loadMonitorStates(client, routeCache, requests) {
  const monitorIds = [...new Set(requests.map((request) => request.monitorId))];
  const ops = requests.flatMap(({ monitorId, parsedOps }) =>
    parsedOps.map(({ op }) => ({ monitorId, op })),
  );
  const namedServiceIds = [...new Set(ops.map(({ op }) => op.payload.serviceId))];

  const serviceIds = await lockMonitorsAndServices(client, monitorIds, namedServiceIds);
  const context = await readOpContext(client, { monitorIds, serviceIds, ops });
  const routeIndexes = await routeCache.loadRouteIndexes(client, context.services);

  const monitorStates = new Map();
  for (const monitorId of monitorIds) {
    monitorStates.set(monitorId, {
      monitorId,
      activeServiceId: context.activeServiceIdsByMonitorId[monitorId] ?? null,
      statesByServiceId: new Map(),
      reasonsByOpId: new Map(),
    });
  }
  for (const { monitorId, id, reason } of context.verdicts) {
    monitorStates.get(monitorId).reasonsByOpId.set(id, reason);
  }
  for (const service of context.services) {
    const confirmations = context.confirmations.filter(({ serviceId }) => serviceId === service.id);
    const state = createServiceState(service, routeIndexes.get(service.id), confirmations);
    monitorStates.get(service.monitorId).statesByServiceId.set(service.id, state);
  }
  return monitorStates;
}
