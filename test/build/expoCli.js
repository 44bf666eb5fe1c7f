import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/**
 * Runs the `expo` command, or another `binaryName` of the Expo package, and resolves to its standard
 * output. Only `settings` configure the app: the caller's shell and `.env` files do not.
 */
export async function runExpo(args, { settings, binaryName = 'expo' } = {}) {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules/.bin', binaryName);
  const { stdout } = await promisify(execFile)(binaryPath, args, {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      APP_VARIANT: undefined,
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_PUBLIC_MAPBOX_TOKEN: undefined,
      NODE_ENV: undefined,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...settings,
    },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Resolves to the app config, and to the native files that its plugins would generate. */
export async function introspectConfig(settings) {
  const config = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json'], { settings }),
  );
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist, android, ios };
}
