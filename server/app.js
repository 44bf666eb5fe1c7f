import compress from '@fastify/compress';
import { fastify, LogController } from 'fastify';
import { MAX_BODY_BYTES } from '../domain/limits.js';
import { addAssignmentsRoute } from './routes/assignments.js';
import { addDeletionRequestRoute } from './routes/deletionRequests.js';
import { addHealthRoute } from './routes/health.js';
import { addAuthentication } from './routes/http/authentication.js';
import { rejectUnknownRoute, sendClientError, sendError } from './routes/http/errors.js';
import { limitIdleConnections } from './routes/http/keepAlive.js';
import { addRequestParsing } from './routes/http/requestParsing.js';
import { addLoginRoute } from './routes/login.js';
import { addOpsRoute } from './routes/ops.js';
import { addRouteSearchRoute } from './routes/routeSearch.js';
import { createApiTasks } from './tasks/apiTasks.js';

const REQUEST_TIMEOUT_MS = 30_000;

// Each open TLS connection takes about 60 KB of memory.
const LONG_LIVED_CONNECTION_LIMIT = 1000;

// Up to this size, compressing in one call takes about 2 ms and costs less than a stream.
const SYNC_COMPRESSION_BYTES = 128 * 1024;

/**
 * Builds the API without listening. The caller owns `pool`.
 *
 * @param tls `{ cert, key }` in PEM format.
 * @param now Returns the current time in epoch milliseconds.
 * @param logger Fastify's `logger` option: a boolean or Pino options.
 */
export async function buildApp({ pool, tls, timeZone, now = Date.now, logger = false }) {
  const app = fastify({
    https: { cert: tls.cert, key: tls.key, minVersion: 'TLSv1.2', requireHostHeader: false },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger,
    // Fastify's request log contains the URL and the client address. sendError logs failures.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    return503OnClosing: false,
  });
  // Node's built-in replies to an unknown Expect header or a missing Host lack Cache-Control.
  app.server.on('checkExpectation', app.routing);
  limitIdleConnections(app.server, LONG_LIVED_CONNECTION_LIMIT);

  app.decorate('tasks', createApiTasks({ pool, timeZone, now }));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(rejectUnknownRoute);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  addAuthentication(app);
  addRequestParsing(app);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_BYTES,
  });

  addHealthRoute(app);
  addLoginRoute(app);
  addAssignmentsRoute(app);
  addRouteSearchRoute(app);
  addOpsRoute(app);
  addDeletionRequestRoute(app);
  return app;
}
