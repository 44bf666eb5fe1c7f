import { phone } from './mocks/phone.js';
import { confirmManually, launchToActiveService } from './support/appSteps.js';
import { student } from './support/fixtures.js';
import { advanceTime, changeAppState, changeConnection } from './support/phoneEvents.js';

const NETINFO_PROBE_INTERVAL_MS = 60_000;

test('NetInfo probes no third party', async () => {
  await launchToActiveService();
  await changeConnection('cellular');
  await advanceTime(NETINFO_PROBE_INTERVAL_MS);

  const origins = new Set(phone.requestedUrls.map((url) => new URL(url).origin));
  expect([...origins]).toEqual([phone.backend.apiUrl]);
});

// No time passes in these tests, so only the event can end the backoff.
describe('a confirmation that could not be sent', () => {
  beforeEach(async () => {
    await launchToActiveService();
    phone.backend.faults.failRequests({ path: '/ops' });
    await confirmManually(student);
  });

  test('is sent on reconnect', async () => {
    await changeConnection('none');
    await changeConnection('wifi');

    expect(await phone.backend.listConfirmations()).toHaveLength(1);
  });

  test('is sent on a change from Wi-Fi to cellular', async () => {
    await changeConnection('cellular');

    expect(await phone.backend.listConfirmations()).toHaveLength(1);
  });

  test('is sent on foreground', async () => {
    await changeAppState('active');

    expect(await phone.backend.listConfirmations()).toHaveLength(1);
  });

  test('waits when NetInfo repeats its state', async () => {
    await changeConnection('wifi');

    expect(await phone.backend.listConfirmations()).toHaveLength(0);
  });

  test('waits when the app enters the background', async () => {
    await changeAppState('background');

    expect(await phone.backend.listConfirmations()).toHaveLength(0);
  });
});
