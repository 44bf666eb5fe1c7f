import { buildApp } from './app.js';
import { runCommand } from './runCommand.js';
import { readSetting } from './settings.js';
import { createApiPool } from './sql/pool.js';
import { assertDatabaseMigrated } from './tasks/databaseChecks.js';
import { readTlsSettings } from './tlsSettings.js';
import { UserError } from './userError.js';

const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startListening(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (!error.syscall) throw error;
    throw new UserError(`Cannot listen on ${host}:${port} (${error.code}): check HOST and PORT.`);
  }
}

// The listeners stay registered, because npm forwards a signal that the process also got directly.
function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function closeGracefully(app) {
  // A keep-alive connection whose request finishes after close() would otherwise stay open.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => {
    app.log.error(`Connections are still open after ${SHUTDOWN_TIMEOUT_MS} ms; exiting`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  app.log.info('Shutting down after the requests in flight');
  await app.close();
}

await runCommand(async () => {
  const databaseUrl = readSetting('DATABASE_URL');
  const address = { host: readSetting('HOST'), port: readSetting('PORT') };
  const timeZone = readSetting('TIME_ZONE');
  const tls = readTlsSettings();

  const pool = createApiPool(databaseUrl);
  try {
    await assertDatabaseMigrated(pool);
    const app = await buildApp({ pool, tls, timeZone, logger: true });
    const stopSignal = waitForStopSignal();
    await startListening(app, address);
    await stopSignal;
    await closeGracefully(app);
  } finally {
    await pool.end();
  }
});
