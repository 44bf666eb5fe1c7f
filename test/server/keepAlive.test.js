import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { test } from 'node:test';
import { limitIdleConnections } from '../../server/routes/http/keepAlive.js';

async function openConnection(server) {
  const clientSocket = connect(server.address().port, '127.0.0.1');
  const [serverSocket] = await once(server, 'connection');
  return { clientSocket, serverSocket };
}

async function getKeepAliveSeconds({ clientSocket }) {
  clientSocket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  const [reply] = await once(clientSocket, 'data');
  return Number(String(reply).match(/Keep-Alive: timeout=(\d+)/)[1]);
}

test('the keep-alive timeout is short only while connections exceed the limit', async (t) => {
  const server = createServer((request, response) => response.end());
  limitIdleConnections(server, 1);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());

  const connection = await openConnection(server);
  const extraConnection = await openConnection(server);
  assert.equal(await getKeepAliveSeconds(extraConnection), 5);
  await once(extraConnection.serverSocket.destroy(), 'close');
  assert.equal(await getKeepAliveSeconds(connection), 72);
});
