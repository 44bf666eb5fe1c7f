import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns `preferredPort` if it is free on loopback, otherwise a port that the system chooses. */
export async function findFreePort(preferredPort = 0) {
  const server = createServer().listen(preferredPort, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
