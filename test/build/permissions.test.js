import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { introspectConfig, runExpo } from './expoCli.js';

const { Manifest, Permissions } = configPlugins.AndroidConfig;
const { manifest, infoPlist } = await introspectConfig();

async function runAutolinking(command) {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(await runExpo(args, { binaryName: 'expo-modules-autolinking' }));
}

/** Lists what the linked npm packages declare. Their Maven dependencies are not available here. */
async function listLibraryPermissions() {
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  const manifestPaths = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
  return manifests.flatMap(Permissions.getPermissions);
}

test('Android gets only camera, foreground location, network and vibration', async () => {
  const permissionNames = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissionNames.delete(attributes['android:name']);
    else permissionNames.add(attributes['android:name']);
  }

  assert.deepEqual([...permissionNames].sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('no Maven dependency can add a sensitive Android permission', () => {
  const removedNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] === 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  for (const name of [
    'ACCESS_BACKGROUND_LOCATION',
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]) {
    assert.ok(removedNames.includes(`android.permission.${name}`), `${name} is not blocked`);
  }
});

test('iOS can ask only for the camera and for location while in use', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // A build phase of expo-dev-client deletes this entry from release builds by matching its text.
  const releaseKeys = usageKeys.filter((key) => !infoPlist[key].includes('Expo Dev Launcher'));

  assert.deepEqual(releaseKeys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('each iOS prompt gives its reason', () => {
  assert.match(infoPlist.NSCameraUsageDescription, /^Tallybus .* cards/);
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /^Tallybus .* map during a service/);
});

test('iOS has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});
