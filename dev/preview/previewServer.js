import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import httpProxy from '@fastify/http-proxy';
import { fastify } from 'fastify';

const DECODER_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

/**
 * Builds the plain-HTTP server that a browser opens on loopback, without the app's own files.
 * It forwards `/api` to `apiUrl` over TLS, trusting only the certificate `ca`.
 */
export async function buildPreviewServer({ apiUrl, ca }) {
  const server = fastify({ forceCloseConnections: true });
  await server.register(httpProxy, {
    prefix: '/api',
    upstream: apiUrl,
    undici: { connect: { ca, rejectUnauthorized: true } },
    retryMethods: [],
    destroyAgent: true,
  });
  server.get('/zxing_reader.wasm', async (request, reply) =>
    reply.type('application/wasm').send(await readFile(DECODER_PATH)),
  );
  return server;
}
