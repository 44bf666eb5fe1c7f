import { Mutex } from 'async-mutex';
import { loadOpLog } from './store/opLog.js';
import { createSnapshotStore } from './store/snapshotStore.js';
import { createProjection } from './view/projection.js';
import { mergeRejections } from './view/rejections.js';
import {
  EMPTY_COLLECTIONS,
  extractCollections,
  listDroppedServices,
  mergeCollections,
} from './view/snapshotContent.js';

const EMPTY_SNAPSHOT = {
  content: {
    assignments: { ...EMPTY_COLLECTIONS, rejections: [], earliestDate: null, timeZone: undefined },
    retained: EMPTY_COLLECTIONS,
  },
  metadata: { etag: null, range: null, pulledAt: null, clockOffsetMs: 0 },
};

function filterServicesWithOps(services, entries) {
  const serviceIds = new Set(entries.map(({ op }) => op.payload.serviceId));
  return services.filter((service) => serviceIds.has(service.id));
}

// An accepted op counts until the next pull, which may list its service again. An accepted void
// does not, because the log may keep one indefinitely.
function keepsServiceVisible({ op, status }) {
  return status === 'unsent' || (status === 'accepted' && op.type !== 'void');
}

function projectSnapshot(content, entries, deviceId) {
  const { assignments } = content;
  const retainedServices = filterServicesWithOps(
    content.retained.services,
    entries.filter(keepsServiceVisible),
  );
  const retained = extractCollections(content, retainedServices);
  const projection = createProjection(
    mergeCollections({ assignments, retained }),
    mergeRejections(assignments.rejections, entries),
    deviceId,
  );
  entries.forEach(projection.replayEntry);
  return projection;
}

/**
 * Loads one monitor's local copy of the data: the snapshot, the op log, and their projection.
 * Every change reaches storage before it reaches the projection.
 */
export async function loadReplica({ records, createUuid, deviceId, onChange }) {
  const snapshotStore = createSnapshotStore(records, createUuid);
  const [stored, opLog] = await Promise.all([snapshotStore.loadSnapshot(), loadOpLog(records)]);
  const actionMutex = new Mutex();
  let snapshot = stored.snapshot ?? EMPTY_SNAPSHOT;
  let projection;

  function rebuildProjection() {
    projection = projectSnapshot(snapshot.content, opLog.listEntries(), deviceId);
  }

  async function appendOp(op, labels) {
    const entry = await opLog.appendOp(op, labels);
    if (projection.isRejected(op.payload.confirmationId)) rebuildProjection();
    else projection.replayEntry(entry);
    onChange();
  }

  async function settleOps(verdicts) {
    const entries = await opLog.settleOps(verdicts);
    if (entries.some((entry) => entry.status === 'rejected')) rebuildProjection();
    else entries.forEach(projection.markAccepted);
    onChange();
    return entries;
  }

  async function replaceSnapshot(assignments, droppedServices, metadata) {
    const retainedServices = filterServicesWithOps(droppedServices, opLog.listUnsentEntries());
    const retained = extractCollections(snapshot.content, retainedServices);
    const nextSnapshot = { content: { assignments, retained }, metadata };
    await snapshotStore.saveSnapshot(nextSnapshot);
    snapshot = nextSnapshot;
  }

  async function storePull(assignments, droppedServices, metadata) {
    const previousContent = snapshot.content;
    if (assignments === previousContent.assignments && droppedServices.length === 0) {
      await snapshotStore.saveMetadata(metadata);
      snapshot = { content: previousContent, metadata };
    } else {
      await replaceSnapshot(assignments, droppedServices, metadata);
    }

    const hasAcceptedOps = opLog.listEntries().some((entry) => entry.status === 'accepted');
    try {
      await opLog.removeSettledOps();
    } finally {
      if (hasAcceptedOps || snapshot.content !== previousContent) rebuildProjection();
      onChange();
    }
  }

  /** Stores the result of a pull. `pulledAssignments` is null after a 304. */
  function applyPull(pulledAssignments, metadata) {
    const assignments = pulledAssignments ?? snapshot.content.assignments;
    const droppedServices = listDroppedServices(snapshot.content, assignments);
    const runStore = () => storePull(assignments, droppedServices, metadata);
    // Actions wait only if a service may be evicted, since it must not gain an op meanwhile.
    return droppedServices.length > 0 ? actionMutex.runExclusive(runStore) : runStore();
  }

  rebuildProjection();
  return {
    opLog,
    getSnapshot: () => snapshot,
    getProjection: () => projection,
    isSnapshotUnreadable: () => stored.isUnreadable && snapshot === EMPTY_SNAPSHOT,
    runExclusive: (callback) => actionMutex.runExclusive(callback),
    appendOp,
    settleOps,
    applyPull,
  };
}
