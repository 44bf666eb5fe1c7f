import { screen, within } from '@testing-library/react-native';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import { route } from './support/fixtures.js';
import { getMap, isMapboxMounted, isSchematicShown, launchToMap } from './support/mapViews.js';
import { reportPosition } from './support/phoneEvents.js';

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';

test('without a token, the schematic shows and no Mapbox view mounts', async () => {
  await launchToMap();

  expect(isSchematicShown()).toBe(true);
  expect(isMapboxMounted()).toBe(false);
});

test('a reported position shows the vehicle', async () => {
  await launchToMap();
  await reportPosition({ lat: 42.305, lng: -71.095 });

  expect(screen.getByRole('img', { name: STRINGS.map.vehicle })).toBeOnTheScreen();
});

test('with location denied, the stops show without the vehicle', async () => {
  phone.locationPermission.promptAnswer = 'denied';
  await launchToMap();

  expect(within(getMap()).getAllByText(/^\d+$/)).toHaveLength(route.stops.length);
  expect(screen.queryByRole('img', { name: STRINGS.map.vehicle })).toBeNull();
});
