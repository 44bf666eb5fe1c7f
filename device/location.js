import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { createPermission } from './permission.js';

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 15,
  // With location switched off, Android would show this dialog after each return from the scanner.
  mayShowUserSettingsDialog: false,
};

const { requestPermission } = createPermission(
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
);

async function startWatching(onPosition, isStopped) {
  const isGranted = await requestPermission();
  if (!isGranted || isStopped()) return null;
  return watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
    if (!isStopped()) onPosition({ lat: coords.latitude, lng: coords.longitude });
  });
}

export const location = {
  /** Asks for permission and reports `{ lat, lng }` until the returned function is called. */
  watchPosition(onPosition) {
    let isStopped = false;
    // Without permission or with location services off, the map shows the stops alone.
    const pendingWatcher = startWatching(onPosition, () => isStopped).catch(() => null);
    return () => {
      isStopped = true;
      pendingWatcher.then((watcher) => watcher?.remove());
    };
  },
};
