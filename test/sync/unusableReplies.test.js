import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { replyWith, waitForever } from './interceptedNetwork.js';
import { createOfflineFixture, createSignedOutFixture } from './phoneFixture.js';

const TIMEOUT_MS = 15_000;

async function truncateReply(forward) {
  const response = await forward();
  return new Response((await response.text()).slice(0, -10));
}

/** Each entry is `[expectedCode, handler]`. */
const UNUSABLE_REPLIES = {
  'no reply': ['timeout', waitForever],
  'a body that never ends': ['timeout', async () => new Response(new ReadableStream())],
  'a TLS error': ['unreachable', () => Promise.reject(new TypeError('self-signed certificate'))],
  'a redirect': ['unexpected_reply', replyWith(302, '', { Location: 'https://portal.invalid' })],
  'status 500': ['unavailable', replyWith(500, 'Internal Server Error')],
  'status 503': ['unavailable', replyWith(503, '{"error":"unavailable","message":"Down."}')],
  'a Wi-Fi login page': ['unexpected_reply', replyWith(200, '<html>Accept the terms</html>')],
  'JSON of another shape': ['unexpected_reply', replyWith(200, '{"captive":true}')],
  'truncated JSON': ['unexpected_reply', truncateReply],
  'a 401 from a proxy': ['unexpected_reply', replyWith(401, 'Unauthorized')],
  'a 403 from a proxy': ['unexpected_reply', replyWith(403, '{"error":"forbidden"}')],
};

for (const [description, [expectedCode, handler]] of Object.entries(UNUSABLE_REPLIES)) {
  const requestDurationMs = expectedCode === 'timeout' ? TIMEOUT_MS : 0;

  describe(description, () => {
    test('leaves the queue, the cache and the session unchanged', async () => {
      const { phone, clock, network, getState } = await createOfflineFixture(2);
      const contents = phone.exportContents();
      network.interceptRequests('/ops', handler);
      network.interceptRequests('/assignments', handler);

      phone.connectNetwork();
      await clock.advanceTime(2 * requestDurationMs);

      const { failureCode, unsentCount, isSessionExpired } = getState();
      assert.deepEqual([failureCode, unsentCount, isSessionExpired], [expectedCode, 2, false]);
      assert.deepEqual(phone.exportContents(), contents);
    });

    test('is retried after the backoff', async () => {
      const { phone, clock, network } = await createOfflineFixture(2);
      network.interceptRequests('/ops', handler, 1);
      phone.connectNetwork();
      await clock.advanceTime(50_000);
      assert.deepEqual(network.takeIntervalsMs('/ops'), [requestDurationMs + 5000]);
    });

    test('is not reported as wrong credentials at sign-in', async () => {
      const { clock, network, signIn } = await createSignedOutFixture();
      network.interceptRequests('/auth/login', handler);
      const signingIn = signIn();
      await clock.advanceTime(requestDurationMs);
      assert.equal((await signingIn).outcome, expectedCode);
    });
  });
}
