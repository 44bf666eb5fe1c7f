import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import { launchToActiveService, launchToScanner, pressButton } from './support/appSteps.js';
import { student } from './support/fixtures.js';
import { changeAppState, dispatchEvent, findCameraView } from './support/phoneEvents.js';

const isCameraMounted = () => findCameraView() !== undefined;

test('the camera is not requested before the scanner opens', async () => {
  await launchToActiveService();

  expect(phone.cameraPermission.requestCount).toBe(0);
});

test('the back camera reads QR codes only', async () => {
  await launchToScanner();

  expect(findCameraView().props).toMatchObject({
    facing: 'back',
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('the torch switches on and off', async () => {
  await launchToScanner();
  await pressButton(STRINGS.scanner.torchOn);
  expect(findCameraView()).toHaveProp('enableTorch', true);

  await pressButton(STRINGS.scanner.torchOff);
  expect(findCameraView()).toHaveProp('enableTorch', false);
});

test('leaving the scanner releases the camera', async () => {
  await launchToScanner();
  await pressButton(STRINGS.scanner.list);

  expect(isCameraMounted()).toBe(false);
});

test('a foreground event during the permission prompt is not a denial', async () => {
  phone.cameraPermission.promptAnswer = new Promise(() => {});
  await launchToScanner();
  await changeAppState('active');

  expect(screen.queryByText(STRINGS.cameraProblem.denied.title)).toBeNull();
  expect(isCameraMounted()).toBe(false);
});

test('a camera that fails to start offers the manual list', async () => {
  await launchToScanner();
  await dispatchEvent(() =>
    fireEvent(findCameraView(), 'mountError', { nativeEvent: { message: 'Camera is in use' } }),
  );

  expect(screen.getByText(STRINGS.cameraProblem.failed.title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: STRINGS.scanner.useList })).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    phone.cameraPermission.promptAnswer = 'denied';
    await launchToScanner();
  });

  test('an explanation replaces the viewfinder', () => {
    expect(screen.getByText(STRINGS.cameraProblem.denied.title)).toBeOnTheScreen();
    expect(isCameraMounted()).toBe(false);
  });

  test('the settings button opens the system settings', async () => {
    await pressButton(STRINGS.scanner.openSettings);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the fallback button returns to the student list', async () => {
    await pressButton(STRINGS.scanner.useList);

    expect(screen.getByRole('button', { name: student.fullName })).toBeOnTheScreen();
  });

  test('the viewfinder starts on returning from settings with the permission granted', async () => {
    await changeAppState('background');
    phone.cameraPermission.status = 'granted';
    await changeAppState('active');

    expect(isCameraMounted()).toBe(true);
  });
});
