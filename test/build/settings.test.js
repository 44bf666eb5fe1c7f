import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAppSettings } from '../../config/settings.js';

function readSettingsWith(apiUrl, mapboxToken = '') {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = mapboxToken;
  return readAppSettings();
}

for (const apiUrl of [
  '',
  'http://bus.example',
  'bus.example',
  'https://',
  'https://bus.example ',
  'https://bus.example/?a=1',
]) {
  test(`the API address "${apiUrl}" is refused`, () => {
    assert.throws(() => readSettingsWith(apiUrl), /Set EXPO_PUBLIC_API_URL/);
  });
}

test('the API address keeps its port and path, and loses a trailing slash', () => {
  assert.equal(
    readSettingsWith('https://bus.example:8443/api/').apiUrl,
    'https://bus.example:8443/api',
  );
});

test('a secret Mapbox token is refused without being printed', () => {
  assert.throws(() => readSettingsWith('https://bus.example', 'sk.secret'), {
    message: 'Set EXPO_PUBLIC_MAPBOX_TOKEN to a public token (pk.), or leave it unset.',
  });
});
