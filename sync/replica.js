import { Mutex } from 'async-mutex';
import { collectServiceIds, loadOpLog } from './store/opLog.js';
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

function projectSnapshot(content, entries, deviceId) {
  const rejections = mergeRejections(content.assignments.rejections, entries);
  const projection = createProjection(mergeCollections(content), rejections, deviceId);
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
    const unsentServiceIds = collectServiceIds(opLog.listUnsentEntries());
    const retainedServices = droppedServices.filter(({ id }) => unsentServiceIds.has(id));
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

    // The pull is stored. If this cleanup fails, the next pull repeats it.
    const removedCount = await opLog.removeSettledOps().catch(() => 0);
    if (removedCount > 0 || snapshot.content !== previousContent) rebuildProjection();
    onChange();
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
