import { registerRootComponent } from 'expo';
import { openSettings, openURL } from 'expo-linking';
import { createElement } from 'react';
import TallybusApp from './components/TallybusApp.jsx';
import { readAppSettings } from './config/settings.js';
import { deviceInfo } from './device/deviceInfo.js';
import { createLinks } from './device/links.js';
import { createPortableAdapters } from './device/portableAdapters.js';
import { secureStore } from './device/secureStore.js';
import { createStreetMap } from './device/streetMap.js';

const { apiUrl, mapboxToken } = readAppSettings();

const adapters = {
  ...createPortableAdapters(),
  apiUrl,
  deviceInfo,
  links: createLinks({ openURL, openSettings }),
  secureStore,
  streetMap: createStreetMap(mapboxToken),
};

registerRootComponent(() => createElement(TallybusApp, { adapters }));
