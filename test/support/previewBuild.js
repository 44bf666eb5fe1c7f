import { once } from 'node:events';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { spawnExpo } from '../../dev/preview/expoCli.js';
import { buildPreviewServer } from '../../dev/preview/previewServer.js';

const BUILD_DIRECTORY = join(import.meta.dirname, '../../dev/dist');

/** Exports an optimised web build of the dev entry. */
export async function exportPreviewBuild() {
  const child = spawnExpo(['export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY]);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Serves the exported build in front of `api` (`{ apiUrl, ca }`). Returns `{ url, close }`. */
export async function servePreviewBuild(api) {
  const server = await buildPreviewServer(api);
  await server.register(serveStatic, { root: BUILD_DIRECTORY });
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
