import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import MapboxView from './MapboxView.jsx';

/**
 * Returns the street map adapter, or null without `accessToken`. `MapView` may be mounted only
 * after `initialize` has resolved: without a token it crashes natively on Android.
 */
export function createStreetMap(accessToken) {
  if (!accessToken) return null;
  return {
    async initialize() {
      await setAccessToken(accessToken);
      setTelemetryEnabled(false);
    },
    MapView: MapboxView,
  };
}
