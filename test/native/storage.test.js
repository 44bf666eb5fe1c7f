import { screen } from '@testing-library/react-native';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import {
  confirmManually,
  launchToActiveService,
  launchToToday,
  pressButton,
  restartApp,
  signOutFromActiveService,
} from './support/appSteps.js';
import { monitor, route, student } from './support/fixtures.js';
import { changeConnection } from './support/phoneEvents.js';

async function confirmOffline() {
  await launchToActiveService();
  await changeConnection('none');
  await confirmManually(student);
}

test('the key and the session are readable after first unlock, on this device only', async () => {
  await launchToToday();

  const expectedOptions = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };
  expect(phone.secureStoreWriteOptions).toEqual([expectedOptions, expectedOptions]);
});

test('AsyncStorage holds no name, phone number or card code in plain text', async () => {
  await confirmOffline();

  const storedText = JSON.stringify(phone.storage.disk.getEntries());
  expect(storedText).toContain(monitor.id);
  for (const text of [student.fullName, student.qrToken, student.guardians[0].phone, route.name]) {
    expect(storedText).not.toContain(text);
  }
});

test('a restart without a connection opens to the cached services', async () => {
  await launchToToday();
  await changeConnection('none');
  await restartApp();

  expect(screen.getByRole('button', { name: route.name })).toBeOnTheScreen();
});

test('a confirmation made offline is sent after a restart', async () => {
  await confirmOffline();
  await restartApp();
  await changeConnection('wifi');

  expect(await phone.backend.listConfirmations()).toMatchObject([{ studentId: student.id }]);
});

test('a launch with a locked keychain can be retried without signing in', async () => {
  await launchToToday();
  phone.secureStore.keychain.isLocked = true;
  await restartApp();
  phone.secureStore.keychain.isLocked = false;
  await pressButton(STRINGS.common.retry);

  expect(screen.getByRole('button', { name: route.name })).toBeOnTheScreen();
});

test('sign-out empties AsyncStorage and the keychain', async () => {
  await launchToActiveService();
  await signOutFromActiveService();

  expect(screen.getByRole('button', { name: STRINGS.signIn.submit })).toBeOnTheScreen();
  expect(phone.storage.disk.getEntries()).toEqual({});
  expect(phone.secureStore.keychain.valuesByKey.size).toBe(0);
});
