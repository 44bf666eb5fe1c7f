import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import MapboxView from './MapboxView.jsx';

async function configureMapbox(accessToken) {
  await setAccessToken(accessToken);
  // On Android this call constructs a hidden map on the UI thread, so it needs the token too.
  setTelemetryEnabled(false);
}

/**
 * Returns the street map adapter, or null without `accessToken`. `MapView` may be mounted only
 * after `initialize` has resolved: without a token it crashes natively on Android.
 */
export function createStreetMap(accessToken) {
  if (!accessToken) return null;
  let initialization;
  return {
    initialize() {
      initialization ??= configureMapbox(accessToken);
      return initialization;
    },
    MapView: MapboxView,
  };
}
