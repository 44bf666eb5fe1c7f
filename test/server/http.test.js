import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { connect } from 'node:tls';
import { callApi } from '../support/apiCaller.js';
import { assertError, TODAY } from '../support/apiFixture.js';
import { createServerFixture } from './fixtures.js';

function connectTls({ apiUrl, ca }, options) {
  const { hostname, port } = new URL(apiUrl);
  return connect({ host: hostname, port: Number(port), ca, ...options });
}

test('the health check needs no token', async (t) => {
  const { backend } = await createServerFixture(t);
  const { status, body } = await callApi(backend, 'GET', '/health');
  assert.deepEqual([status, body], [200, { status: 'ok' }]);
});

test("the framework's own errors have the API's format", async (t) => {
  const { caller } = await createServerFixture(t);
  const xmlRequest = { body: '<ops/>', headers: { 'content-type': 'application/xml' } };
  assertError(await caller.sendRequest('GET', '/unknown'), 404, 'not_found');
  assertError(await caller.sendRequest('DELETE', '/ops'), 404, 'not_found');
  assertError(await caller.sendRequest('GET', '/%zz'), 400, 'bad_request');
  assertError(await caller.sendRequest('POST', '/ops', xmlRequest), 400, 'bad_request');
});

test('replies to malformed HTTP are not cacheable', async (t) => {
  const { backend } = await createServerFixture(t);
  const requestHeads = [
    'NOT HTTP',
    'GET /routes HTTP/1.1',
    'GET /routes HTTP/1.1\r\nHost: localhost\r\nExpect: unknown',
    `GET /routes HTTP/1.1\r\nHost: ${'x'.repeat(17_000)}`,
  ];
  for (const requestHead of requestHeads) {
    const socket = connectTls(backend);
    socket.write(`${requestHead}\r\nConnection: close\r\n\r\n`);
    assert.match(await text(socket), /^HTTP\/1.1 40[01] .*cache-control: no-store.*"error":/is);
  }
});

test('the server does not speak plain HTTP', async (t) => {
  const { backend } = await createServerFixture(t);
  await assert.rejects(backend.fetch(`${backend.apiUrl.replace('https', 'http')}/health`));
});

test('the server refuses TLS 1.1', async (t) => {
  const { backend } = await createServerFixture(t);
  const options = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' };
  await assert.rejects(once(connectTls(backend, options), 'secureConnect'), {
    code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION',
  });
});

for (const encoding of ['gzip', 'br']) {
  test(`a pull is compressed for a client that accepts only ${encoding}`, async (t) => {
    const { caller } = await createServerFixture(t);
    const reply = await caller.sendRequest('GET', `/assignments?from=${TODAY}&to=${TODAY}`, {
      headers: { 'accept-encoding': encoding },
    });
    assert.equal(reply.headers.get('content-encoding'), encoding);
    assert.equal(reply.body.students.length, 8);
  });
}
