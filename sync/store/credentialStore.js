const SESSION_KEY = 'tallybus.v1.session';

function getEncryptionKeyName(monitorId) {
  return `tallybus.v1.key.${monitorId}`;
}

/**
 * Creates the store for the session and for each monitor's encryption key. Errors of the secure
 * store propagate: a locked keychain must never be mistaken for a missing key.
 */
export function createCredentialStore({ secureStore, cipher }) {
  function loadKey(monitorId) {
    return secureStore.getItem(getEncryptionKeyName(monitorId));
  }

  async function loadOrCreateKey(monitorId) {
    const storedKey = await loadKey(monitorId);
    if (storedKey !== null) return storedKey;
    const newKey = await cipher.generateKey();
    await secureStore.setItem(getEncryptionKeyName(monitorId), newKey);
    return newKey;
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
