import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function getSocketOptions(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a loopback TCP proxy to PostgreSQL. Returns `{ url, setOnline, close }`. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isOnline = true;

  const server = createServer((socket) => {
    if (!isOnline) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(getSocketOptions(databaseUrl)), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOnline(value) {
    isOnline = value;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  }

  function close() {
    setOnline(false);
    server.close();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return { url: url.href, setOnline, close };
}
