import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { PNG } from 'pngjs';
import { APPEARANCES } from '../../theme.js';
import { introspectConfig, PROJECT_ROOT } from './expoCli.js';

const { config, manifest, infoPlist, android, ios } = await introspectConfig();
const [application] = manifest.application;
const [activity] = application.activity;

async function readImage(imagePath) {
  return PNG.sync.read(await readFile(path.join(PROJECT_ROOT, imagePath)));
}

function getResource(resources, name) {
  return resources.find((resource) => resource.$.name === name)._;
}

test('the app is named Tallybus', () => {
  assert.equal(infoPlist.CFBundleDisplayName, 'Tallybus');
  assert.equal(getResource(android.strings.resources.string, 'app_name'), 'Tallybus');
});

test('both platforms share one identifier', () => {
  assert.match(config.ios.bundleIdentifier, /^[a-z]+(\.[a-z]\w*)+$/);
  assert.equal(config.android.package, config.ios.bundleIdentifier);
});

test('tallybus:// opens the app, and the development client has no scheme', () => {
  const intentData = activity['intent-filter'].flatMap((filter) => filter.data ?? []);
  assert.deepEqual(intentData, [{ $: { 'android:scheme': 'tallybus' } }]);
  assert.deepEqual(infoPlist.CFBundleURLTypes, [
    { CFBundleURLSchemes: ['tallybus', config.ios.bundleIdentifier] },
  ]);
});

test('the app is portrait only', () => {
  assert.equal(activity.$['android:screenOrientation'], 'portrait');
  assert.doesNotMatch(infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
});

test('light and dark follow the phone', () => {
  const { string: strings } = android.strings.resources;
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  assert.equal(getResource(strings, 'expo_system_ui_user_interface_style'), 'automatic');
});

test('the splash screen has the page colour of each appearance', () => {
  const getSplashColor = ({ resources }) => getResource(resources.color, 'splashscreen_background');
  assert.equal(getSplashColor(android.colors), APPEARANCES.light.colors.surface);
  assert.equal(getSplashColor(android.colorsNight), APPEARANCES.dark.colors.surface);
});

test('the app icon is an opaque 1024-pixel square', async () => {
  const { width, height, alpha } = await readImage(config.icon);
  assert.deepEqual({ width, height, alpha }, { width: 1024, height: 1024, alpha: false });
});

for (const layerName of ['foregroundImage', 'monochromeImage']) {
  test(`the adaptive icon's ${layerName} fits the safe zone of 66 in 108 dp`, async () => {
    const { width, data } = await readImage(config.android.adaptiveIcon[layerName]);
    let maxRadius = 0;
    for (let pixelIndex = 0; pixelIndex < width * width; pixelIndex += 1) {
      if (data[pixelIndex * 4 + 3] === 0) continue;
      const x = pixelIndex % width;
      const y = Math.floor(pixelIndex / width);
      maxRadius = Math.max(maxRadius, Math.hypot(x - width / 2, y - width / 2));
    }
    const diameterDp = (2 * maxRadius * 108) / width;
    assert.ok(diameterDp > 48 && diameterDp <= 66, `The artwork spans ${diameterDp} dp`);
  });
}

test('neither platform allows cleartext traffic', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('neither platform backs up the stored data', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  // Since Android 12, only these rules keep the database out of a phone-to-phone transfer.
  assert.equal(
    application.$['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test('there is no sitemap route', () => {
  assert.equal(config.extra.router.sitemap, false);
});

test('there is no EAS project and no over-the-air update', () => {
  assert.equal(config.extra.eas, undefined);
  assert.equal(ios.expoPlist.EXUpdatesEnabled, false);
});

test('the development variant installs beside the release and can reach Metro', async () => {
  const development = await introspectConfig({ APP_VARIANT: 'development' });
  assert.notEqual(development.config.android.package, config.android.package);
  assert.notEqual(development.config.ios.bundleIdentifier, config.ios.bundleIdentifier);
  assert.equal(development.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});
