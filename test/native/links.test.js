import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { launchToActiveService, pressButton } from './support/appSteps.js';
import { route, student } from './support/fixtures.js';

const [guardian] = student.guardians;

async function launchToContact() {
  await launchToActiveService();
  await pressButton(student.fullName);
  await pressButton(STRINGS.run.contact);
}

describe.each([
  {
    buttonName: STRINGS.contact.callLabel(guardian.name),
    launchToScreen: launchToContact,
    expectedUrl: 'tel:+16175550100',
    expectedToast: STRINGS.contact.callFailed,
  },
  {
    buttonName: STRINGS.contact.smsLabel(guardian.name),
    launchToScreen: launchToContact,
    expectedUrl: 'sms:+16175550100',
    expectedToast: STRINGS.contact.smsFailed,
  },
  {
    buttonName: STRINGS.map.navigateTo(route.stops[1].name),
    launchToScreen: launchToActiveService,
    expectedUrl: Platform.select({
      ios: 'https://maps.apple.com/?daddr=42.310000,-71.090000&dirflg=d',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=42.310000,-71.090000&travelmode=driving&dir_action=navigate',
    }),
    expectedToast: STRINGS.map.navigateFailed,
  },
])('$buttonName', ({ buttonName, launchToScreen, expectedUrl, expectedToast }) => {
  test('opens its URL', async () => {
    await launchToScreen();
    await pressButton(buttonName);

    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
    expect(screen.queryByText(expectedToast)).toBeNull();
  });

  test('shows a toast when no app opens', async () => {
    await launchToScreen();
    Linking.openURL.mockRejectedValueOnce(new Error('No app handles the URL'));
    await pressButton(buttonName);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });
});
