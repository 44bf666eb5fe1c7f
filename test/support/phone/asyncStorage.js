import { Buffer } from 'node:buffer';
import { createWriteFaults } from './writeFaults.js';

export const ANDROID_CAPACITY_BYTES = 6 * 1024 * 1024;
export const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

// SQLite stores the key twice: in the row and in the primary key's index.
function getRowBytes(key, value) {
  return value === undefined ? 0 : 2 * Buffer.byteLength(key) + Buffer.byteLength(value);
}

/**
 * Creates an AsyncStorage with Android's size limits and iOS's non-atomic multi-key writes.
 * `disk` is not part of the library's API: it is the test's direct access to the contents.
 */
export function createAsyncStorage({ writeFaults = createWriteFaults(), entries = {} } = {}) {
  const valuesByKey = new Map();
  let usedBytes = 0;

  /** Stores `value` with no fault or limit. An undefined `value` removes the key. */
  function setValue(key, value) {
    usedBytes += getRowBytes(key, value) - getRowBytes(key, valuesByKey.get(key));
    if (value === undefined) valuesByKey.delete(key);
    else valuesByKey.set(key, value);
  }

  const disk = {
    capacityBytes: ANDROID_CAPACITY_BYTES,
    isReadable: true,
    /** Every applied write as `{ key, value }`; `value` is undefined for a removal. */
    writeLog: [],
    getUsedBytes: () => usedBytes,
    getEntries: () => Object.fromEntries(valuesByKey),
    listKeys: (keyPattern = /^/) => [...valuesByKey.keys()].filter((key) => keyPattern.test(key)),
    setValue,
  };

  function writeValue(key, value) {
    return writeFaults.runWrite(key, () => {
      const addedBytes = getRowBytes(key, value) - getRowBytes(key, valuesByKey.get(key));
      if (addedBytes > 0 && usedBytes + addedBytes > disk.capacityBytes) {
        throw new Error(`SQLITE_FULL: writing ${key} exceeds ${disk.capacityBytes} bytes`);
      }
      setValue(key, value);
      disk.writeLog.push({ key, value });
    });
  }

  function assertReadable() {
    if (!disk.isReadable) throw new Error('SQLITE_IOERR: disk.isReadable is false');
  }

  async function getItem(key) {
    assertReadable();
    const value = valuesByKey.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_READABLE_VALUE_BYTES} bytes`);
    }
    return value;
  }

  async function setItem(key, value) {
    if (typeof value !== 'string') throw new TypeError(`The value of ${key} must be a string`);
    await writeValue(key, value);
  }

  const removeItem = (key) => writeValue(key, undefined);

  for (const [key, value] of Object.entries(entries)) setValue(key, value);
  return {
    disk,
    getItem,
    setItem,
    removeItem,
    // The library guarantees no order, so a caller that relies on insertion order must fail.
    async getAllKeys() {
      assertReadable();
      return disk.listKeys().reverse();
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}
