import { screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import { confirmManually, launchToActiveService, pressButton } from './support/appSteps.js';
import { student } from './support/fixtures.js';
import { changeConnection, findCameraView } from './support/phoneEvents.js';
import { runWithRenderFault } from './support/renderFault.js';

describe('after the scanner has crashed', () => {
  beforeEach(async () => {
    await launchToActiveService();
    await changeConnection('none');
    await confirmManually(student);
    await runWithRenderFault(CameraView, () => pressButton(STRINGS.run.scan));
  });

  test('the monitor can return to Today and continue the service', async () => {
    await pressButton(STRINGS.common.backToToday);
    await pressButton(STRINGS.service.continue);

    expect(screen.getByRole('button', { name: student.fullName })).toHaveTextContent(
      STRINGS.studentStatus.confirmed,
      { exact: false },
    );
  });

  test('the monitor can retry the screen', async () => {
    await pressButton(STRINGS.common.retry);

    expect(findCameraView()).toBeOnTheScreen();
  });

  test('sync continues behind the crash page', async () => {
    await changeConnection('wifi');

    expect(screen.getByText(STRINGS.failure.crash)).toBeOnTheScreen();
    expect(await phone.backend.listConfirmations()).toMatchObject([{ studentId: student.id }]);
  });
});
