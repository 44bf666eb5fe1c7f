import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import semver from 'semver';

const require = createRequire(import.meta.url);
const sdkRangesByName = require('expo/bundledNativeModules.json');
const { dependencies, devDependencies } = require('../../package.json');
const lockfile = require('../../package-lock.json');

/** Every locked copy of a package whose version the Expo SDK prescribes, indirect ones included. */
const lockedPackages = Object.entries(lockfile.packages)
  .map(([installPath, { version }]) => ({
    name: installPath.split('node_modules/').at(-1),
    version,
  }))
  .filter(({ name }) => name in sdkRangesByName);

test('package.json allows only versions of the Expo SDK', () => {
  const mismatches = Object.entries({ ...dependencies, ...devDependencies }).filter(
    ([name, range]) => name in sdkRangesByName && !semver.subset(range, sdkRangesByName[name]),
  );
  assert.deepEqual(mismatches, []);
});

test('the lockfile holds only versions of the Expo SDK', () => {
  const mismatches = lockedPackages.filter(
    ({ name, version }) => !semver.satisfies(version, sdkRangesByName[name]),
  );
  assert.ok(lockedPackages.some(({ name }) => name === 'react-native'));
  assert.deepEqual(mismatches, []);
});

test('no package of the Expo SDK is installed twice', () => {
  const names = lockedPackages.map(({ name }) => name);
  assert.deepEqual(names, [...new Set(names)]);
});
