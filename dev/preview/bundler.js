import { setTimeout as sleep } from 'node:timers/promises';
import { UserError } from '../../server/userError.js';
import { spawnExpo } from './expoCli.js';
import { findFreePort } from './ports.js';

const POLL_INTERVAL_MS = 500;

async function fetchIndexPage(url, child) {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new UserError('The bundler exited before it served a page.');
}

/** Starts Metro on loopback until this process exits. Resolves to its URL once the app is bundled. */
export async function startBundler() {
  const port = await findFreePort();
  const child = spawnExpo(['start', '--web', '--localhost', '--port', String(port)]);
  process.on('exit', () => child.kill());

  const url = `http://localhost:${port}`;
  const [, bundlePath] = (await fetchIndexPage(url, child)).match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new UserError(`The app does not bundle: ${body}`);
  return url;
}
