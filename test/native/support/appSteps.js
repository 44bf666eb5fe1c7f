import { fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { STRINGS } from '../../../constants/strings.js';
import { phone } from '../mocks/phone.js';
import { monitor, route, service } from './fixtures.js';
import {
  advanceTime,
  changeAppState,
  dispatchEvent,
  findOpenModal,
  listNativeViews,
} from './phoneEvents.js';

let RootComponent;

function loadProductionEntry() {
  process.env.EXPO_PUBLIC_API_URL = phone.backend.apiUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index.js');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

/** Mounts the component that index.js registers. The entry runs once for each test file. */
export async function launchApp() {
  RootComponent ??= loadProductionEntry();
  await renderAsync(createElement(RootComponent));
  await advanceTime(0);
}

// A browser shows a string outside <Text>; a phone does not.
function listStringsOutsideText() {
  const children = listNativeViews(/^View$/).flatMap((view) => view.children);
  return children.filter((child) => typeof child === 'string');
}

/** Presses a control. While a dialog is open, only its controls can be reached. */
export async function pressControl(role, name) {
  const control = within(findOpenModal() ?? screen.root).getByRole(role, { name });
  await dispatchEvent(() => fireEvent.press(control));
  expect(listStringsOutsideText()).toEqual([]);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl(Platform.select({ ios: 'button', android: 'tab' }), name);
}

export async function submitCredentials({ username, password }) {
  fireEvent.changeText(screen.getByLabelText(STRINGS.signIn.loginLabel), username);
  fireEvent.changeText(screen.getByLabelText(STRINGS.signIn.passwordLabel), password);
  await pressButton(STRINGS.signIn.submit);
}

export async function launchToToday() {
  await launchApp();
  await submitCredentials(monitor);
}

export async function launchToActiveService() {
  await launchToToday();
  await pressButton(route.name);
  await pressButton(STRINGS.service.start);
}

export async function launchToScanner() {
  await launchToActiveService();
  await pressButton(STRINGS.run.scan);
}

/** Presses the button `name`, then the button of the same name in the dialog that it opens. */
async function pressAndConfirm(name) {
  await pressButton(name);
  await pressButton(name);
}

export async function signOutFromActiveService() {
  await pressButton(STRINGS.common.back);
  await pressTab(STRINGS.tabs.settings);
  await pressAndConfirm(STRINGS.settings.signOut);
}

export async function confirmManually({ fullName }) {
  await pressButton(fullName);
  await pressButton(STRINGS.run.confirm);
}

/** Unmounts the app and mounts it again. Storage and the keychain keep their contents. */
export async function restartApp() {
  await screen.unmountAsync();
  await launchApp();
}

/** The office cancels the service, and the phone learns of it at its next foreground sync. */
export async function cancelService() {
  await phone.backend.office.cancelService(service.id);
  await changeAppState('active');
}

/** Each way in which a service stops being active, as `[description, leaveService]`. */
export const SERVICE_EXITS = [
  ['End', () => pressAndConfirm(STRINGS.end.action)],
  ['a cancellation', cancelService],
  ['sign-out', signOutFromActiveService],
];
