import { screen } from '@testing-library/react-native';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import {
  launchApp,
  launchToToday,
  pressButton,
  pressControl,
  pressTab,
  submitCredentials,
} from './support/appSteps.js';
import { monitor, route, service, student } from './support/fixtures.js';
import { scanCode } from './support/phoneEvents.js';

test('a monitor signs in, scans a card and ends the service', async () => {
  await launchApp();
  await submitCredentials(monitor);
  await pressButton(route.name);
  await pressButton(STRINGS.service.start);
  await pressButton(STRINGS.run.scan);
  await scanCode(student.qrToken);
  await pressButton(STRINGS.scanner.list);
  await pressButton(STRINGS.end.action);
  await pressControl('checkbox', STRINGS.end.walkedBus);
  await pressButton(STRINGS.end.action);

  expect(screen.getByText(STRINGS.end.allSent)).toBeOnTheScreen();
  expect(await phone.backend.getService(service.id)).toMatchObject({
    status: 'completed',
    busChecked: true,
  });
  expect(await phone.backend.listConfirmations()).toMatchObject([
    { studentId: student.id, kind: 'boarded', method: 'scan', deviceId: 'unique-device-id' },
  ]);
});

test('the splash screen gives way to the sign-in form', async () => {
  await launchApp();

  expect(phone.isSplashScreenVisible).toBe(false);
  expect(screen.getByRole('button', { name: STRINGS.signIn.submit })).toBeOnTheScreen();
});

test('Settings shows the native version and build number', async () => {
  await launchToToday();
  await pressTab(STRINGS.tabs.settings);

  expect(screen.getByText('1.2.3 (45)')).toBeOnTheScreen();
});
