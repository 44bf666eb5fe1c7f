import { STRINGS } from '../../constants/strings.js';
import { phone } from './mocks/phone.js';
import {
  cancelService,
  confirmManually,
  launchToActiveService,
  launchToScanner,
  launchToToday,
  pressButton,
  SERVICE_EXITS,
} from './support/appSteps.js';
import { route, student } from './support/fixtures.js';
import { dispatchEvent, reportPosition } from './support/phoneEvents.js';

const countWatchers = () => phone.locationOptionsByWatchId.size;

test('location is not requested before a service starts', async () => {
  await launchToToday();
  await pressButton(route.name);

  expect(phone.locationPermission.requestCount).toBe(0);
  expect(countWatchers()).toBe(0);
});

test('a service starts one watcher, which opens no settings dialog', async () => {
  await launchToActiveService();

  expect([...phone.locationOptionsByWatchId.values()]).toMatchObject([
    { mayShowUserSettingsDialog: false },
  ]);
});

test('returning from the scanner resumes watching without a second request', async () => {
  await launchToScanner();
  await pressButton(STRINGS.scanner.list);

  expect(phone.locationPermission.requestCount).toBe(1);
  expect(countWatchers()).toBe(1);
});

describe.each(SERVICE_EXITS)('%s', (_, leaveService) => {
  test('removes the watcher', async () => {
    await launchToActiveService();
    await leaveService();

    expect(countWatchers()).toBe(0);
  });

  test('removes a watcher that resolves afterwards', async () => {
    let resolveWatchStart;
    phone.pendingWatchStart = new Promise((resolve) => (resolveWatchStart = resolve));
    await launchToActiveService();
    await leaveService();
    expect(countWatchers()).toBe(1);

    await dispatchEvent(resolveWatchStart);
    expect(countWatchers()).toBe(0);
  });
});

test('a permission that is granted after the service has gone starts no watcher', async () => {
  let answerPrompt;
  phone.locationPermission.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));
  await launchToActiveService();
  await cancelService();
  await dispatchEvent(() => answerPrompt('granted'));

  expect(phone.locationPermission.status).toBe('granted');
  expect(countWatchers()).toBe(0);
});

test('the position is not sent to the server', async () => {
  const fetch = jest.spyOn(phone.backend, 'fetch');
  await launchToActiveService();
  await reportPosition({ lat: 42.30567, lng: -71.09567 });
  await confirmManually(student);

  const requestText = JSON.stringify(fetch.mock.calls);
  expect(requestText).toContain('manual');
  expect(requestText).not.toMatch(/42\.3|71\.09/);
});

test('a new position writes nothing to storage', async () => {
  await launchToActiveService();
  const expectedEntries = phone.storage.disk.getEntries();
  await reportPosition({ lat: 42.305, lng: -71.095 });

  expect(phone.storage.disk.getEntries()).toEqual(expectedEntries);
});
