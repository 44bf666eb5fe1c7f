import { randomUUID } from 'node:crypto';
import { createFakeApi } from '../../dev/fakeApi/fakeApi.js';
import {
  applyServiceDefaults,
  cloneJson,
  listConfirmations,
  saveService,
  sortRows,
} from '../../dev/fakeApi/store.js';

/** The in-memory equivalent of `createRealOffice`, which documents each method. */
function createFakeOffice(store) {
  const hasServiceInProgress = (monitorId) =>
    [...store.services.values()].some(
      (service) => service.monitorId === monitorId && service.status === 'in_progress',
    );

  return {
    async addService(fields) {
      const service = applyServiceDefaults({ id: randomUUID(), ...fields });
      saveService(store, service);
      return service;
    },
    async cancelService(serviceId) {
      const service = store.services.get(serviceId);
      if (service.status === 'completed') return false;
      saveService(store, { ...service, status: 'cancelled' });
      return true;
    },
    async reassignService(serviceId, monitorId) {
      const service = store.services.get(serviceId);
      const isAllowed =
        service.status === 'scheduled' ||
        (service.status === 'in_progress' && !hasServiceInProgress(monitorId));
      if (isAllowed) saveService(store, { ...service, monitorId });
      return isAllowed;
    },
    async addRider(routeId, studentId, stopId) {
      const { stops } = store.routes.get(routeId);
      if (stops.some((stop) => stop.studentIds.includes(studentId))) return;
      stops.find((stop) => stop.id === stopId).studentIds.push(studentId);
    },
    async removeRider(routeId, studentId) {
      for (const stop of store.routes.get(routeId).stops) {
        stop.studentIds = stop.studentIds.filter((id) => id !== studentId);
      }
    },
    async removeStop(routeId, stopId) {
      const route = store.routes.get(routeId);
      route.stops = route.stops
        .filter((stop) => stop.id !== stopId)
        .map((stop, index) => ({ ...stop, order: index + 1 }));
    },
    async setStudentActive(studentId, isActive) {
      store.students.get(studentId).active = isActive;
    },
    async setQrToken(studentId, qrToken) {
      store.students.get(studentId).qrToken = qrToken;
    },
    async setMonitorActive(monitorId, isActive) {
      store.monitors.get(monitorId).active = isActive;
    },
    async expireSessions(monitorId) {
      for (const session of store.sessionsByToken.values()) {
        if (!monitorId || session.monitorId === monitorId) session.lastUsedAtMs = 0;
      }
    },
  };
}

/** Creates the in-memory equivalent of `createRealBackend`, plus the fake API's `faults`. */
export function createFakeBackend({ district, now, timeZone = 'America/New_York' }) {
  const { fetch, faults, store } = createFakeApi({ district, now, timeZone });
  return {
    apiUrl: 'https://api.tallybus.invalid',
    fetch,
    faults,
    office: createFakeOffice(store),
    listLedger: async () => cloneJson(sortRows(store.ledger, 'createdAt', 'id', 'monitorId')),
    listConfirmations: async () =>
      cloneJson(listConfirmations(store, [...store.services.values()])),
    getService: async (serviceId) => cloneJson(store.services.get(serviceId) ?? null),
    listDeletionRequests: async () => cloneJson(store.deletionRequests),
    close: async () => {},
  };
}
