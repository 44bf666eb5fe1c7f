import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from './expoCli.js';

const API_URL = 'https://api.tallybus.invalid';
const PLATFORMS = ['android', 'ios'];

const REQUIRED_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  'expo-camera',
  'expo-haptics',
  'expo-linking',
  'expo-location',
  'expo-router',
  'expo-secure-store',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-reanimated',
];

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tallybus-bundles-'));

function readOutput(filePath) {
  return readFile(path.join(outputDirectory, filePath), 'utf8');
}

/** Resolves to `{ code, sources }`. Each source is a path from the project root, such as `/index.js`. */
async function readBundle(platform) {
  const { bundle } = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(await readOutput(`${bundle}.map`));
  return { code: await readOutput(bundle), sources };
}

before(async () => {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  await runExpo(args, { settings: { EXPO_PUBLIC_API_URL: API_URL } });
});

after(() => rm(outputDirectory, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds every required library`, async () => {
    const { sources } = await readBundle(platform);
    const isBundled = (name) => sources.some((source) => source.includes(`/node_modules/${name}/`));
    assert.deepEqual(REQUIRED_PACKAGES.filter(isBundled), REQUIRED_PACKAGES);
  });

  test(`the ${platform} bundle holds the production entry and the routes`, async () => {
    const { sources } = await readBundle(platform);
    for (const source of ['/index.js', '/app/sign-in.jsx', '/app/service/[id]/scan.jsx']) {
      assert.ok(sources.includes(source), `${source} is missing`);
    }
  });

  test(`the ${platform} bundle holds no tooling, server or browser code`, async () => {
    const { sources } = await readBundle(platform);
    const forbiddenPattern = /^\/(bench|dev|server|test|node_modules\/react-native-web)\//;
    assert.deepEqual(
      sources.filter((source) => forbiddenPattern.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds the API address`, async () => {
    const { code } = await readBundle(platform);
    assert.ok(code.includes(API_URL));
  });

  // Gradle and Xcode bundle a release with export:embed.
  test(`an ${platform} release does not build without an API address`, async () => {
    const bundlePath = path.join(outputDirectory, 'release.bundle');
    await assert.rejects(
      runExpo([
        'export:embed',
        '--platform',
        platform,
        '--dev',
        'false',
        '--bundle-output',
        bundlePath,
      ]),
      { code: 1, stderr: /Set EXPO_PUBLIC_API_URL to the https:\/\/ address/ },
    );
  });
}
