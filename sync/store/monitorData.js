import { createCredentialStore } from './credentialStore.js';
import { loadOpLog } from './opLog.js';
import { createRecordStore, listStoredMonitorIds } from './recordStore.js';
import { deleteSnapshot } from './snapshotStore.js';

// iOS keeps the keychain across a reinstall but not AsyncStorage, so a session counts only while
// this record exists.
const INSTALL_MARKER_NAME = 'install';

async function hasInstallMarker(records) {
  return (await records.listNames(INSTALL_MARKER_NAME)).length > 0;
}

async function deleteRecords(adapters, monitorId) {
  const records = createRecordStore(adapters, monitorId);
  await records.removeRecords(await records.listNames());
}

// Without the key, records that an interruption leaves behind cannot be decrypted.
async function eraseMonitorData(adapters, monitorId) {
  await createCredentialStore(adapters).deleteKey(monitorId);
  await deleteRecords(adapters, monitorId);
}

/** Stores `session` (`{ monitor, token }`) and creates the monitor's key if there is none. */
export async function storeSession(adapters, session) {
  const credentials = createCredentialStore(adapters);
  const encryptionKey = await credentials.loadOrCreateKey(session.monitor.id);
  const records = createRecordStore(adapters, session.monitor.id, encryptionKey);
  // Renewing an expired session must succeed on a full disk, or the queue could never be sent.
  if (!(await hasInstallMarker(records))) await records.writeRecord(INSTALL_MARKER_NAME, {});
  await credentials.saveSession(session);
}

/** Replaces the session with a tombstone, which makes `restoreSession` erase the monitor's data. */
export async function markSignedOut(adapters, monitorId) {
  await createCredentialStore(adapters).saveSession({ signedOutMonitorId: monitorId });
}

/** Resolves to `{ monitor, token, encryptionKey }`, or to null if nobody is signed in. */
export async function restoreSession(adapters) {
  const credentials = createCredentialStore(adapters);
  const session = await credentials.loadSession();
  if (!session) return null;

  if (session.signedOutMonitorId) {
    await eraseMonitorData(adapters, session.signedOutMonitorId);
  } else {
    const encryptionKey = await credentials.loadKey(session.monitor.id);
    const records = createRecordStore(adapters, session.monitor.id);
    if (encryptionKey && (await hasInstallMarker(records))) return { ...session, encryptionKey };
  }
  await credentials.deleteSession();
  return null;
}

async function countHeldOps(adapters, monitorId) {
  // Without the key every stored op counts as unreadable, so none is deleted.
  const encryptionKey = await createCredentialStore(adapters)
    .loadKey(monitorId)
    .catch(() => null);
  const opLog = await loadOpLog(createRecordStore(adapters, monitorId, encryptionKey));
  return opLog.listUnsentEntries().length + opLog.unreadableCount;
}

async function releaseMonitorData(adapters, monitorId, { hasHeldOps }) {
  await deleteSnapshot(createRecordStore(adapters, monitorId));
  if (hasHeldOps) return;
  // The key goes last: without it, settled ops left by an interruption would count as held.
  await deleteRecords(adapters, monitorId);
  await createCredentialStore(adapters).deleteKey(monitorId);
}

/**
 * Deletes the data of every monitor but `signedInMonitorId`, except logs with unsent ops.
 * Resolves to the number of ops that wait for their owners.
 */
export async function releaseOtherMonitors(adapters, signedInMonitorId) {
  let heldOpCount = 0;
  for (const monitorId of await listStoredMonitorIds(adapters.storage)) {
    if (monitorId === signedInMonitorId) continue;
    const opCount = await countHeldOps(adapters, monitorId);
    heldOpCount += opCount;
    // Another monitor's data must not lock this one out. The next start repeats a failed release.
    await releaseMonitorData(adapters, monitorId, { hasHeldOps: opCount > 0 }).catch(() => {});
  }
  return heldOpCount;
}
