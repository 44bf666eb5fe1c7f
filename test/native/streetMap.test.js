import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { screen } from '@testing-library/react-native';
import { STRINGS } from '../../constants/strings.js';
import { pressButton } from './support/appSteps.js';
import { student } from './support/fixtures.js';
import {
  emitMapboxEvent,
  findMapboxView,
  isSchematicShown,
  launchToMap,
} from './support/mapViews.js';
import { listNativeViews, reportPosition } from './support/phoneEvents.js';
import { runWithRenderFault } from './support/renderFault.js';

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test-token';

function listMarkerCoordinates() {
  return listNativeViews(/^RNMBXMarkerView$/).map((marker) => marker.props.coordinate);
}

test('Mapbox receives each stop as [lng, lat], with the current stop on top', async () => {
  await launchToMap();

  expect(listMarkerCoordinates()).toEqual([
    [-71.09, 42.31],
    [-71.06, 42.32],
    [-71.01, 42.33],
    [-71.1, 42.3],
  ]);
});

test('Mapbox receives the vehicle as [lng, lat]', async () => {
  await launchToMap();
  await reportPosition({ lat: 42.305, lng: -71.095 });

  expect(listMarkerCoordinates()).toContainEqual([-71.095, 42.305]);
});

test('the camera bounds are the north-east and south-west corners as [lng, lat]', async () => {
  await launchToMap();

  const [camera] = listNativeViews(/^RNMBXCamera$/);
  const { features } = JSON.parse(camera.props.stop.bounds);
  expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [expect.closeTo(-71.01), expect.closeTo(42.33)],
    [expect.closeTo(-71.1), expect.closeTo(42.3)],
  ]);
});

test('the map keeps the Mapbox logo and attribution', async () => {
  await launchToMap();

  expect(findMapboxView().props).toMatchObject({ logoEnabled: true, attributionEnabled: true });
});

test('reopening the map does not configure Mapbox again', async () => {
  await launchToMap();
  await pressButton(STRINGS.common.back);
  setAccessToken.mockClear();
  setTelemetryEnabled.mockClear();
  await pressButton(STRINGS.service.continue);

  expect(setAccessToken).not.toHaveBeenCalled();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('the street map replaces the schematic when its style has loaded', async () => {
  await launchToMap();
  await emitMapboxEvent('DidFinishLoadingStyle');

  expect(isSchematicShown()).toBe(false);
});

test('the schematic stays when the style does not load', async () => {
  await launchToMap();
  await emitMapboxEvent('MapLoadingError');

  expect(isSchematicShown()).toBe(true);
});

test('a missing tile does not hide a street map that has loaded', async () => {
  await launchToMap();
  await emitMapboxEvent('DidFinishLoadingStyle');
  await emitMapboxEvent('MapLoadingError');

  expect(isSchematicShown()).toBe(false);
});

test('a street map that throws leaves the student list and the schematic', async () => {
  await runWithRenderFault(MapView, launchToMap);

  expect(screen.getByRole('button', { name: student.fullName })).toBeOnTheScreen();
  expect(isSchematicShown()).toBe(true);
});
