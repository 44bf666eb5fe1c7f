const KEY_PREFIX = 'tallybus/';
const FORMAT_PREFIX = 'v1:';

/** Returns the ids of the monitors who have records in `storage`. */
export async function listStoredMonitorIds(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(keys.map((key) => key.split('/')[1]))];
}

/**
 * Creates the store for one monitor's encrypted JSON records. Without `encryptionKey`, records can
 * be listed and removed, but all are unreadable.
 */
export function createRecordStore({ storage }, monitorId, encryptionKey) {
  const monitorPrefix = `${KEY_PREFIX}${monitorId}/`;
  const activeWrites = new Set();
  let isClosed = false;

  const toStorageKey = (name) => `${monitorPrefix}${name}`;

  async function trackWrite(startWrite) {
    if (isClosed) throw new Error(`The record store of monitor ${monitorId} is closed`);
    const write = startWrite();
    activeWrites.add(write);
    try {
      await write;
    } finally {
      activeWrites.delete(write);
    }
  }

  async function decodeRecord(value) {
    if (!encryptionKey || !value?.startsWith(FORMAT_PREFIX)) return undefined;
    try {
      return JSON.parse(await encryptionKey.decrypt(value.slice(FORMAT_PREFIX.length)));
    } catch {
      return undefined;
    }
  }

  async function readValues(keys) {
    try {
      const valuesByKey = new Map(await storage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key));
    } catch {
      // One damaged row fails the whole multiGet. This read throws if storage itself is failing.
      await storage.getItem(monitorPrefix);
      const reads = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
      return reads.map((read) => read.value);
    }
  }

  return {
    /** Returns the sorted names of the records that start with `namePrefix`. */
    async listNames(namePrefix = '') {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(toStorageKey(namePrefix)))
        .map((key) => key.slice(monitorPrefix.length))
        .sort();
    },

    /** Returns one record for each name, or undefined where it is missing or unreadable. */
    async readRecords(names) {
      if (names.length === 0) return [];
      const values = await readValues(names.map(toStorageKey));
      return Promise.all(values.map(decodeRecord));
    },

    async writeRecord(name, record) {
      const ciphertext = await encryptionKey.encrypt(JSON.stringify(record));
      await trackWrite(() => storage.setItem(toStorageKey(name), `${FORMAT_PREFIX}${ciphertext}`));
    },

    async removeRecords(names) {
      if (names.length > 0) await trackWrite(() => storage.multiRemove(names.map(toStorageKey)));
    },

    /** Refuses further writes, and resolves when those already started have finished. */
    async close() {
      isClosed = true;
      await Promise.allSettled([...activeWrites]);
    },
  };
}
