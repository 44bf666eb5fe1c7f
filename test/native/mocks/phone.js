import { createAsyncStorage } from '../../support/phone/asyncStorage.js';
import { createSecureStore } from '../../support/phone/secureStore.js';
import { createWriteFaults } from '../../support/phone/writeFaults.js';

/** The state behind every native mock. Tests arrange it and assert on it. */
export const phone = {};

/** `promptAnswer` is what the monitor chooses. It may be a promise, which keeps the prompt open. */
function createPermissionState() {
  return { status: 'undetermined', promptAnswer: 'granted', requestCount: 0 };
}

/** Resets `phone` to a fresh install that can reach `backend`. */
export function resetPhone(backend) {
  const writeFaults = createWriteFaults();
  Object.assign(phone, {
    backend,
    connectionType: 'wifi',
    requestedUrls: [],
    writeFaults,
    storage: createAsyncStorage({ writeFaults }),
    secureStore: createSecureStore(),
    secureStoreWriteOptions: [],
    cameraPermission: createPermissionState(),
    locationPermission: createPermissionState(),
    locationOptionsByWatchId: new Map(),
    pendingWatchStart: undefined,
    keepAwakeTags: new Set(),
    isSplashScreenVisible: true,
    vibrations: [],
  });
}
