import { getLocalDate } from '../domain/calendar.js';
import { createApiClient } from './api/apiClient.js';
import { createScheduler } from './loop/scheduler.js';
import { createSyncRunner } from './loop/syncRunner.js';
import { loadReplica } from './replica.js';
import { createServerClock } from './serverClock.js';
import { createServiceActions } from './serviceActions.js';
import { createRecordStore } from './store/recordStore.js';
import { createEmitter } from './emitter.js';
import { createProjection } from './view/projection.js';
import { mergeRejections } from './view/rejections.js';

/** Opens the signed-in monitor's data, actions and sync loop. Syncing begins with `startSync`. */
export async function openAccount(adapters, session, { emitEvent, onAccountDisabled }) {
  const { clock, createUuid } = adapters;
  const { monitor, token, encryptionKey } = session;
  const changes = createEmitter();
  let cachedState = null;

  function notifyChange() {
    cachedState = null;
    changes.emit();
  }

  const deviceId = await adapters.deviceInfo.getDeviceId();
  const records = createRecordStore(adapters, monitor.id, encryptionKey);
  const replica = await loadReplica({ records, createUuid, deviceId, onChange: notifyChange });
  const serverClock = createServerClock(clock, replica.getSnapshot().metadata.clockOffsetMs);
  const api = createApiClient(adapters, token);
  const runner = createSyncRunner({ api, replica, serverClock, emitEvent, onAccountDisabled });
  const scheduler = createScheduler({ clock, runSync: runner.runSync, onChange: notifyChange });
  const actions = createServiceActions({
    replica,
    serverClock,
    createUuid,
    identity: { monitorId: monitor.id, deviceId },
    onRecorded: scheduler.requestSync,
  });

  function buildState() {
    const { content, metadata } = replica.getSnapshot();
    const projection = replica.getProjection();
    const unsentEntries = replica.opLog.listUnsentEntries();
    const services = projection.listServiceViews();
    return {
      today: getLocalDate(serverClock.getNowMs(), content.assignments.timeZone),
      timeZone: content.assignments.timeZone,
      earliestDate: content.assignments.earliestDate,
      cachedRange: metadata.range,
      services,
      activeService: services.find((service) => service.status === 'in_progress'),
      studentsById: projection.studentsById,
      rejections: projection.rejections,
      unsentCount: unsentEntries.length,
      oldestUnsentAt: unsentEntries[0]?.op.createdAt ?? null,
      unreadableOpCount: replica.opLog.unreadableCount,
      isSnapshotUnreadable: replica.isSnapshotUnreadable(),
      lastSyncAt: metadata.pulledAt,
      isSessionExpired: runner.isSessionExpired(),
      ...scheduler.getStatus(),
    };
  }

  /** Downloads services of any `range` of up to 31 days, without storing them. */
  async function fetchHistoryPage(range) {
    const { assignments } = await api.fetchAssignments(range);
    const rejections = mergeRejections(assignments.rejections, replica.opLog.listEntries());
    const { listServiceViews, studentsById } = createProjection(assignments, rejections, deviceId);
    return { services: listServiceViews(), studentsById, rejections };
  }

  /** Stops syncing and storing. A reply that is still on its way writes nothing. */
  async function close() {
    scheduler.stop();
    api.close();
    await records.close();
  }

  return {
    monitor,
    ...actions,
    getState: () => (cachedState ??= buildState()),
    subscribe: changes.subscribe,
    startSync: scheduler.start,
    forceSync: scheduler.forceSync,
    syncAfterReconnect: scheduler.syncAfterReconnect,
    pushNow: () => scheduler.requestSync({ shouldSkipBackoff: true }),
    searchRoutes: api.searchRoutes,
    requestDeletion: api.requestDeletion,
    fetchHistoryPage,
    runExclusive: replica.runExclusive,
    close,
  };
}
