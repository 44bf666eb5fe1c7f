// Longer than the interval between a phone's pulls, so that a pull needs no TLS handshake.
const LONG_KEEP_ALIVE_MS = 72_000;
const SHORT_KEEP_ALIVE_MS = 5000;

/** Shortens the keep-alive timeout of `server` while more than `connectionLimit` are open. */
export function limitIdleConnections(server, connectionLimit) {
  let connectionCount = 0;

  function adjustConnectionCount(delta) {
    connectionCount += delta;
    server.keepAliveTimeout =
      connectionCount > connectionLimit ? SHORT_KEEP_ALIVE_MS : LONG_KEEP_ALIVE_MS;
  }

  server.on('connection', (socket) => {
    adjustConnectionCount(1);
    socket.once('close', () => adjustConnectionCount(-1));
  });
}
