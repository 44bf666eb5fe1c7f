import { randomUUID } from 'node:crypto';
import appConfig from '../../../app.config.js';
import { aesModule } from './aesModule.js';
import { phone } from './phone.js';

async function getPermission({ status }) {
  return { status, granted: status === 'granted' };
}

async function requestPermission(permission) {
  permission.requestCount += 1;
  if (permission.status === 'undetermined') permission.status = await permission.promptAnswer;
  return getPermission(permission);
}

const locationModule = Object.assign(new globalThis.expo.NativeModule(), {
  getForegroundPermissionsAsync: () => getPermission(phone.locationPermission),
  requestForegroundPermissionsAsync: () => requestPermission(phone.locationPermission),
  async watchPositionImplAsync(watchId, options) {
    if (phone.locationPermission.status !== 'granted') throw new Error('Location is not granted');
    phone.locationOptionsByWatchId.set(watchId, options);
    await phone.pendingWatchStart;
  },
  removeWatchAsync: async (watchId) => phone.locationOptionsByWatchId.delete(watchId),
});

/** The native halves of the Expo packages, by module name. Their JavaScript halves run as is. */
export const EXPO_MODULES = {
  ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
  ExpoCamera: {
    getCameraPermissionsAsync: () => getPermission(phone.cameraPermission),
    requestCameraPermissionsAsync: () => requestPermission(phone.cameraPermission),
  },
  ExpoCrypto: { randomUUID },
  ExpoCryptoAES: aesModule,
  ExpoHaptics: { notificationAsync: async (hapticType) => phone.vibrations.push({ hapticType }) },
  ExpoKeepAwake: {
    activate: async (tag) => phone.keepAwakeTags.add(tag),
    deactivate: async (tag) => phone.keepAwakeTags.delete(tag),
  },
  ExpoLocation: locationModule,
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: (key) => phone.secureStore.getItem(key),
    setValueWithKeyAsync(value, key, options) {
      phone.secureStoreWriteOptions.push(options);
      return phone.secureStore.setItem(key, value);
    },
    deleteValueWithKeyAsync: (key) => phone.secureStore.deleteItem(key),
  },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    hide() {
      phone.isSplashScreenVisible = false;
    },
  },
};
