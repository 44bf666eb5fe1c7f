import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState.js';
import { camera } from './camera.js';
import { cipher } from './cipher.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { vibration } from './vibration.js';
import { wakeLock } from './wakeLock.js';

const clock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** Creates the adapters whose libraries work on every platform. An entry point adds the rest. */
export function createPortableAdapters() {
  return {
    appState,
    camera,
    cipher,
    clock,
    createUuid: randomUUID,
    fetch,
    location,
    network: createNetwork(),
    storage: AsyncStorage,
    vibration,
    wakeLock,
  };
}
