import registerRequireContext from 'babel-plugin-require-context-hook/register.js';
import { AppState, DeviceEventEmitter, NativeModules, Vibration } from 'react-native';
import { EXPO_MODULES } from './expoModules.js';
import { fetch, getConnectionState } from './network.js';
import { phone } from './phone.js';

registerRequireContext();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./asyncStorage.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo/fetch', () => jest.requireActual('./network.js'));
globalThis.fetch = fetch;

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadPresetMock = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (name) => EXPO_MODULES[name] ?? loadPresetMock(name);
}

NativeModules.RNCNetInfo.getCurrentState = async () => getConnectionState();

NativeModules.RNDeviceInfo = {
  addListener() {},
  removeListeners() {},
  appVersion: '1.2.3',
  buildNumber: '45',
  deviceId: 'hardware-model',
  getUniqueId: async () => 'unique-device-id',
};

// The library's own mock omits this event, which both native modules define.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

// The test renderer assigns no native tags, and the bottom sheet needs one for its scroll view.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState/${type}`, listener);

Vibration.vibrate = (pattern) => phone.vibrations.push({ pattern });
