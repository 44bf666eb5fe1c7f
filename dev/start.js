import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import httpProxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import { buildApp } from '../server/app.js';
import { runCommand } from '../server/runCommand.js';
import { readSetting } from '../server/settings.js';
import { applyMigrations } from '../server/sql/migrations.js';
import { createApiPool, createPool } from '../server/sql/pool.js';
import { writeCards } from '../server/tasks/office/cards.js';
import { generateCertificate } from './certificate.js';
import { DEMO_MONITORS } from './demo/demoMonitors.js';
import { loadDemoDistrict } from './demo/loadDemoDistrict.js';
import { ensureDevDatabase } from './devDatabase.js';
import { startBundler } from './preview/bundler.js';
import { findFreePort } from './preview/ports.js';
import { buildPreviewServer } from './preview/previewServer.js';

const LOOPBACK = '127.0.0.1';
const PREFERRED_PREVIEW_PORT = 8080;
const CARDS_DIRECTORY = join(import.meta.dirname, '.cache', 'cards');
const MONITORS_WITH_CARDS = DEMO_MONITORS.filter(({ routeNames }) => routeNames.length > 0);

async function prepareDemo(databaseUrl, timeZone) {
  const pool = createPool(databaseUrl);
  try {
    await applyMigrations(pool);
    const { logins } = await loadDemoDistrict(pool, { timeZone });
    await mkdir(CARDS_DIRECTORY, { recursive: true });
    for (const { username, routeNames } of MONITORS_WITH_CARDS) {
      const outputPath = join(CARDS_DIRECTORY, `${username}.pdf`);
      await writeCards(pool, { routeName: routeNames[0], outputPath });
    }
    return logins;
  } finally {
    await pool.end();
  }
}

async function startApi(databaseUrl, timeZone) {
  const tls = await generateCertificate();
  const app = await buildApp({
    pool: createApiPool(databaseUrl),
    tls,
    timeZone,
    logger: { level: 'warn' },
  });
  const apiUrl = await app.listen({
    host: LOOPBACK,
    port: await findFreePort(readSetting('PORT')),
  });
  return { apiUrl, ca: tls.cert };
}

async function startPreview(api) {
  const server = await buildPreviewServer(api);
  await server.register(serveStatic, { prefix: '/cards/', root: CARDS_DIRECTORY });
  await server.register(httpProxy, { upstream: await startBundler(), websocket: true });
  const port = await findFreePort(PREFERRED_PREVIEW_PORT);
  await server.listen({ host: LOOPBACK, port });
  return `http://localhost:${port}`;
}

function printInstructions({ previewUrl, apiUrl, logins }) {
  console.log('\nDemo logins:');
  for (const { username, password, fullName } of logins) {
    console.log(`  ${username} / ${password} (${fullName})`);
  }
  console.log('QR cards to hold to a webcam:');
  for (const { username } of MONITORS_WITH_CARDS)
    console.log(`  ${previewUrl}/cards/${username}.pdf`);
  console.log(`To pick cards on screen instead: ${previewUrl}/?no-webcam`);
  console.log(`API: ${apiUrl}\n\nPreview: ${previewUrl}`);
}

// Exiting, unlike dying from the signal, runs the handler that stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await runCommand(async () => {
  const localTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const timeZone = readSetting('TIME_ZONE', { TIME_ZONE: localTimeZone, ...process.env });
  const databaseUrl = await ensureDevDatabase();
  const logins = await prepareDemo(databaseUrl, timeZone);
  const api = await startApi(databaseUrl, timeZone);
  console.log('Bundling the app. Ctrl-C stops everything.');
  printInstructions({ previewUrl: await startPreview(api), apiUrl: api.apiUrl, logins });
});
if (process.exitCode) process.exit();
