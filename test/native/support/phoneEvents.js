import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { EXPO_MODULES } from '../mocks/expoModules.js';
import { getConnectionState } from '../mocks/network.js';
import { phone } from '../mocks/phone.js';

let frameCount = 0;

/** Advances the fake timers, and settles the promises and renders that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls `emitEvent`, and settles everything that follows without the passing of time. */
export async function dispatchEvent(emitEvent) {
  await act(async () => {
    emitEvent();
  });
  await advanceTime(0);
}

/** Lists the mounted native views whose type matches `typePattern`. */
export function listNativeViews(typePattern) {
  return screen.root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

export function findCameraView() {
  return listNativeViews(/ExpoCamera/)[0];
}

export function findOpenModal() {
  return listNativeViews(/^Modal$/)[0];
}

/** Reports one frame with `code`. As in a hand, the card moves, so expo-camera drops no frame. */
export function scanCode(code) {
  frameCount += 1;
  const nativeEvent = { type: 'qr', data: code, cornerPoints: [{ x: frameCount, y: 0 }] };
  return dispatchEvent(() => fireEvent(findCameraView(), 'barcodeScanned', { nativeEvent }));
}

/** @param connectionType `wifi`, `cellular` or `none`. */
export function changeConnection(connectionType) {
  phone.connectionType = connectionType;
  return dispatchEvent(() =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getConnectionState()),
  );
}

/** @param status `active`, `inactive` or `background`. */
export function changeAppState(status) {
  return dispatchEvent(() => DeviceEventEmitter.emit('appState/change', status));
}

export function reportPosition({ lat, lng }) {
  const [watchId] = phone.locationOptionsByWatchId.keys();
  const location = { coords: { latitude: lat, longitude: lng } };
  return dispatchEvent(() =>
    EXPO_MODULES.ExpoLocation.emit('Expo.locationChanged', { watchId, location }),
  );
}

/** Android sends the press to an open Modal instead of the BackHandler listeners. */
export function pressHardwareBack() {
  const modal = findOpenModal();
  return dispatchEvent(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
