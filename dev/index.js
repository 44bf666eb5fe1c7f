import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import TallybusApp from '../components/TallybusApp.jsx';
import { createLinks } from '../device/links.js';
import { createPortableAdapters } from '../device/portableAdapters.js';
import { browserCamera } from './standIns/browserCamera.jsx';
import { browserDeviceInfo } from './standIns/browserDeviceInfo.js';
import { browserLinking } from './standIns/browserLinking.js';
import { browserSecureStore } from './standIns/browserSecureStore.js';
import { installQrDecoder } from './standIns/qrDecoder.js';
import { toastNotifier } from './standIns/toastNotifier.js';

installQrDecoder();

const adapters = {
  ...createPortableAdapters(),
  apiUrl: `${window.location.origin}/api`,
  camera: browserCamera,
  deviceInfo: browserDeviceInfo,
  links: createLinks(browserLinking),
  notifier: toastNotifier,
  secureStore: browserSecureStore,
  streetMap: null,
};

registerRootComponent(() => createElement(TallybusApp, { adapters }));
