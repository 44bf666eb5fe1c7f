import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_PROJECT_ROOT = join(import.meta.dirname, '..');

/** Runs Expo's command line on the dev/ project. Only its warnings and errors are shown. */
export function spawnExpo(cliArguments) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_PROJECT_ROOT,
    env: { ...process.env, BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
