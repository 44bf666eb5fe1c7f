import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import {
  launchToActiveService,
  launchToToday,
  pressButton,
  SERVICE_EXITS,
} from './support/appSteps.js';

// Outside release builds, Expo holds a tag of its own.
const isDisplayKeptOn = () => phone.keepAwakeTags.has('service-in-progress');

test('the display may sleep while no service is in progress', async () => {
  await launchToToday();

  expect(isDisplayKeptOn()).toBe(false);
});

test('a service in progress keeps the display on, also on Today', async () => {
  await launchToActiveService();
  await pressButton(STRINGS.common.back);

  expect(isDisplayKeptOn()).toBe(true);
});

test.each(SERVICE_EXITS)('%s lets the display sleep again', async (_, leaveService) => {
  await launchToActiveService();
  await leaveService();

  expect(isDisplayKeptOn()).toBe(false);
});
