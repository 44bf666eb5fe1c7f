import { renderHook } from '@testing-library/react-native';
import { dequeueToast, useQueuedToasts } from '../../../context/toastStore.js';
import { createFakeBackend } from '../../support/fakeBackend.js';
import { resetPhone } from '../mocks/phone.js';
import { district, START_TIME } from './fixtures.js';
import { changeConnection } from './phoneEvents.js';

// The queue is module state, which would outlive the test.
function clearToasts() {
  const { result, unmount } = renderHook(useQueuedToasts);
  unmount();
  for (const toast of result.current) dequeueToast(toast.id);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetPhone(createFakeBackend({ district, now: () => Date.now() }));
  // NetInfo remembers the last state that it was told.
  await changeConnection('wifi');
});

afterEach(() => {
  clearToasts();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
