import { Buffer } from 'node:buffer';
import { createWriteFaults } from './writeFaults.js';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

/**
 * Creates a secure store with the interface of device/secureStore.js and expo-secure-store's limits.
 * `keychain` is the test's direct access; while `keychain.isLocked`, every call rejects.
 */
export function createSecureStore({ writeFaults = createWriteFaults(), entries = {} } = {}) {
  const valuesByKey = new Map(Object.entries(entries));
  const keychain = { isLocked: false, valuesByKey };

  function assertAccessible(key) {
    if (!KEY_PATTERN.test(key)) throw new Error(`Key "${key}" does not match ${KEY_PATTERN}`);
    if (keychain.isLocked) throw new Error(`Cannot access ${key}: the keychain is locked`);
  }

  return {
    keychain,
    async getItem(key) {
      assertAccessible(key);
      return valuesByKey.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAccessible(key);
      if (typeof value !== 'string' || Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`The value of ${key} must be a string of at most ${MAX_VALUE_BYTES} bytes`);
      }
      await writeFaults.runWrite(key, () => valuesByKey.set(key, value));
    },
    async deleteItem(key) {
      assertAccessible(key);
      await writeFaults.runWrite(key, () => valuesByKey.delete(key));
    },
  };
}
