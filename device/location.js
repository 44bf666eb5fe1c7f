import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

const WATCH_OPTIONS = { accuracy: Accuracy.High, timeInterval: 5000, distanceInterval: 15 };

async function startWatching(onPosition, isStopped) {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted || isStopped()) return null;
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
