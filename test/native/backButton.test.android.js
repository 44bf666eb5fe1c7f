import { screen } from '@testing-library/react-native';
import { STRINGS } from '../../constants/strings.js';
import { launchToActiveService, launchToScanner, pressButton } from './support/appSteps.js';
import { student } from './support/fixtures.js';
import { pressHardwareBack } from './support/phoneEvents.js';

const queryButton = (name) => screen.queryByRole('button', { name });

test.each([
  ['the student sheet', student.fullName, STRINGS.run.markAbsent],
  ['the name search', STRINGS.run.findStudent, STRINGS.run.closeSearch],
  ['the End dialog', STRINGS.end.action, STRINGS.common.cancel],
  ['the sync dialog', STRINGS.sync.badgeLabel(STRINGS.sync.allSent), STRINGS.sync.forceSync],
])('Back closes %s and stays on the service', async (_, openingButtonName, innerButtonName) => {
  await launchToActiveService();
  await pressButton(openingButtonName);
  expect(queryButton(innerButtonName)).toBeOnTheScreen();

  await pressHardwareBack();
  expect(queryButton(innerButtonName)).not.toBeOnTheScreen();
  expect(queryButton(STRINGS.run.scan)).toBeOnTheScreen();
});

test('Back closes the sheet before the name search under it', async () => {
  await launchToActiveService();
  await pressButton(STRINGS.run.findStudent);
  await pressButton(student.fullName);
  await pressHardwareBack();

  expect(queryButton(STRINGS.run.markAbsent)).not.toBeOnTheScreen();
  expect(queryButton(STRINGS.run.closeSearch)).toBeOnTheScreen();
});

test('Back leaves the scanner for the student list', async () => {
  await launchToScanner();
  await pressHardwareBack();

  expect(queryButton(student.fullName)).toBeOnTheScreen();
});

test('Back leaves the service for Today without ending it', async () => {
  await launchToActiveService();
  await pressHardwareBack();

  expect(queryButton(STRINGS.service.continue)).toBeOnTheScreen();
});
