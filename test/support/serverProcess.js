import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeCertificate } from '../../dev/certificate.js';

export const SERVER_ENTRY = new URL('../../server/main.js', import.meta.url);
const LISTENING_PATTERN = /listening at (https:\/\/[\d.:]+)/;

/** Writes a temporary certificate. Returns `{ settings, ca, removeFiles }` for a loopback server. */
export async function createServerSettings(databaseUrl, timeZone) {
  const directory = await mkdtemp(join(tmpdir(), 'tallybus-tls-'));
  const { cert, certFile, keyFile } = await writeCertificate(directory);
  const settings = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TIME_ZONE: timeZone,
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  };
  return { settings, ca: cert, removeFiles: () => rm(directory, { recursive: true }) };
}

/** Runs the script at `entryUrl`. `exited` resolves to `{ exitCode, stdout, stderr }`. */
export function spawnScript(entryUrl, settings) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: { ...process.env, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, exited };
}

/** Starts a server process and resolves to `{ apiUrl, output, stop }` once it listens. */
export async function startServerProcess(settings, entryUrl = SERVER_ENTRY) {
  const { child, output, exited } = spawnScript(entryUrl, settings);
  const apiUrl = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = output.stdout.match(LISTENING_PATTERN);
      if (match) resolve(match[1]);
    });
    exited.then(({ stderr }) => reject(new Error(`The server exited before listening: ${stderr}`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { apiUrl, output, stop };
}
