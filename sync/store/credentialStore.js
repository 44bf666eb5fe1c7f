const SESSION_KEY = 'tallybus.v1.session';

function getEncryptionKeyName(monitorId) {
  return `tallybus.v1.key.${monitorId}`;
}

/**
 * Creates the store for the session and for each monitor's encryption key. Errors of the secure
 * store propagate: a locked keychain must never be mistaken for a missing key.
 */
export function createCredentialStore({ secureStore, cipher }) {
  /** Resolves to `{ encrypt, decrypt }`, or to null if the monitor has no key. */
  async function loadKey(monitorId) {
    const encodedKey = await secureStore.getItem(getEncryptionKeyName(monitorId));
    return encodedKey === null ? null : cipher.importKey(encodedKey);
  }

  async function loadOrCreateKey(monitorId) {
    const storedKey = await loadKey(monitorId);
    if (storedKey) return storedKey;
    const encodedKey = await cipher.generateKey();
    await secureStore.setItem(getEncryptionKeyName(monitorId), encodedKey);
    return cipher.importKey(encodedKey);
  }

  return {
    loadKey,
    loadOrCreateKey,
    deleteKey: (monitorId) => secureStore.deleteItem(getEncryptionKeyName(monitorId)),
    loadSession: async () => JSON.parse(await secureStore.getItem(SESSION_KEY)),
    saveSession: (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: () => secureStore.deleteItem(SESSION_KEY),
  };
}
