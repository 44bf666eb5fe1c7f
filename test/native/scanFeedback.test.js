import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import {
  confirmManually,
  launchToActiveService,
  launchToScanner,
  pressButton,
} from './support/appSteps.js';
import { otherStudent, student } from './support/fixtures.js';
import { advanceTime, dispatchEvent, scanCode } from './support/phoneEvents.js';

const FRAMES_PER_SECOND = 30;
const UNKNOWN_CODE = 'not-a-student-card';

test('a card held for 3 s at 30 reads a second vibrates and records once', async () => {
  await launchToScanner();
  for (let frameIndex = 0; frameIndex < 3 * FRAMES_PER_SECOND; frameIndex += 1) {
    await scanCode(student.qrToken);
    await advanceTime(1000 / FRAMES_PER_SECOND);
  }

  expect(phone.vibrations).toHaveLength(1);
  expect(await phone.backend.listConfirmations()).toHaveLength(1);
  expect(screen.queryByText(STRINGS.scanner.alreadyConfirmed)).toBeNull();
});

test('two cards that alternate between frames vibrate once each', async () => {
  await launchToScanner();
  for (const { qrToken } of [student, otherStudent, student, otherStudent]) await scanCode(qrToken);

  expect(phone.vibrations).toHaveLength(2);
});

test('the vibration waits until the record is stored', async () => {
  await launchToScanner();
  const resumeWrites = phone.writeFaults.suspendWrites();
  await scanCode(student.qrToken);
  expect(phone.vibrations).toHaveLength(0);

  await dispatchEvent(resumeWrites);
  expect(phone.vibrations).toHaveLength(1);
});

test('a manual confirmation plays the success haptic', async () => {
  await launchToActiveService();
  await confirmManually(student);

  expect(phone.vibrations).toEqual([{ hapticType: 'success' }]);
});

describe.each([
  {
    description: 'a valid card',
    code: otherStudent.qrToken,
    expectedText: otherStudent.fullName,
    expectedVibrations: { ios: { pattern: [0] }, android: { hapticType: 'success' } },
  },
  {
    description: 'the card of a confirmed student',
    code: student.qrToken,
    expectedText: STRINGS.scanner.alreadyConfirmed,
    expectedVibrations: { ios: { pattern: [0, 500] }, android: { pattern: [0, 180, 120, 180] } },
  },
  {
    description: 'an unknown card',
    code: UNKNOWN_CODE,
    expectedText: STRINGS.refusal.unknown_code.title,
    expectedVibrations: {
      ios: { pattern: [0, 500, 500] },
      android: { pattern: [0, 400, 150, 400, 150, 400] },
    },
  },
])('$description', ({ code, expectedText, expectedVibrations }) => {
  beforeEach(async () => {
    await launchToActiveService();
    await confirmManually(student);
    await pressButton(STRINGS.run.scan);
    phone.vibrations = [];
  });

  test('has its own vibration', async () => {
    await scanCode(code);

    expect(phone.vibrations).toEqual([expectedVibrations[Platform.OS]]);
  });

  test('is announced to the screen reader', async () => {
    await scanCode(code);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedText),
    );
  });
});
