import { randomUUID } from 'node:crypto';
import { createSyncClient } from '../../../sync/client.js';
import { createEmitter } from '../../../sync/emitter.js';
import { createAppProcess } from './appProcess.js';
import { createAsyncStorage } from './asyncStorage.js';
import { cipher } from './cipher.js';
import { createSecureStore } from './secureStore.js';
import { createWriteFaults } from './writeFaults.js';

/**
 * Creates a phone that runs the real sync client on the stand-ins. Storage survives restarts.
 *
 * @param backend `{ apiUrl, fetch }`.
 * @param clock A manual clock.
 * @param contents Initial `{ storage, secureStore }` entries, as `exportContents` returns them.
 * @param onKill Called with the key of the write at which `writeFaults` killed the app.
 */
export function createTestPhone({
  backend,
  clock,
  deviceId = 'device-1',
  contents = {},
  createUuid = randomUUID,
  getLatencyMs = () => 0,
  onKill = () => {},
}) {
  const writeFaults = createWriteFaults({
    onKill(key) {
      killApp();
      onKill(key);
    },
  });
  const storage = createAsyncStorage({ writeFaults, entries: contents.storage });
  const secureStore = createSecureStore({ writeFaults, entries: contents.secureStore });
  const reconnects = createEmitter();
  const foregrounds = createEmitter();
  let isOnline = true;
  let appProcess = null;
  let client = null;

  async function fetchIfOnline(url, init) {
    if (!isOnline) throw new TypeError(`Cannot fetch ${url}: ${deviceId} is offline`);
    return backend.fetch(url, init);
  }

  function createAdapters({ bindAdapter, bindCall, bindCallback }) {
    return {
      apiUrl: backend.apiUrl,
      fetch: bindCall(fetchIfOnline),
      storage: bindAdapter(storage),
      secureStore: bindAdapter(secureStore),
      cipher: bindAdapter({
        generateKey: cipher.generateKey,
        importKey: async (encodedKey) => bindAdapter(await cipher.importKey(encodedKey)),
      }),
      clock: {
        now: clock.now,
        setTimeout: (callback, delayMs) => clock.setTimeout(bindCallback(callback), delayMs),
        clearTimeout: clock.clearTimeout,
      },
      createUuid,
      deviceInfo: bindAdapter({ getDeviceId: async () => deviceId }),
      network: { subscribeToReconnect: (listener) => reconnects.subscribe(bindCallback(listener)) },
      appState: {
        subscribeToForeground: (listener) => foregrounds.subscribe(bindCallback(listener)),
      },
    };
  }

  function killApp() {
    appProcess?.kill();
    client = null;
  }

  return {
    deviceId,
    clock,
    writeFaults,
    disk: storage.disk,
    keychain: secureStore.keychain,
    killApp,
    enterForeground: foregrounds.emit,

    /** The running app's sync client, or null. */
    get client() {
      return client;
    },

    /** The signed-in account, or null. */
    get account() {
      return client?.getState().account ?? null;
    },

    /** Kills the app if it is running, and starts it. Resolves when storage has loaded. */
    restartApp() {
      killApp();
      appProcess = createAppProcess(clock, getLatencyMs);
      client = createSyncClient(createAdapters(appProcess));
      return client.load();
    },

    disconnectNetwork() {
      isOnline = false;
    },

    /** With `isReported: false`, the connection returns without a NetInfo event. */
    connectNetwork({ isReported = true } = {}) {
      isOnline = true;
      if (isReported) reconnects.emit();
    },

    exportContents: () => ({
      storage: storage.disk.getEntries(),
      secureStore: Object.fromEntries(secureStore.keychain.valuesByKey),
    }),
  };
}
