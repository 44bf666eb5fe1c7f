import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { launchToMap, isMapboxMounted } from './support/mapViews.js';
import { dispatchEvent } from './support/phoneEvents.js';

// Mapbox is configured once for each run of the entry point, so this test needs its own file.
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test-token';

test('the map mounts only after the token is set and telemetry is off', async () => {
  let resolveToken;
  let wasMountedWithTelemetry;
  setAccessToken.mockReturnValue(new Promise((resolve) => (resolveToken = resolve)));
  setTelemetryEnabled.mockImplementation(() => (wasMountedWithTelemetry = isMapboxMounted()));

  await launchToMap();
  expect(setAccessToken).toHaveBeenCalledWith('pk.test-token');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await dispatchEvent(resolveToken);
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(wasMountedWithTelemetry).toBe(false);
  expect(isMapboxMounted()).toBe(true);
});
