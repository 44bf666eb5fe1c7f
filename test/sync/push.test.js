import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dropRequest, replyWith, transformReply } from './interceptedNetwork.js';
import {
  awaitWithSync,
  createOfflineFixture,
  createRunningFixture,
  MINUTE_MS,
} from './phoneFixture.js';

function transformResults(transform) {
  return transformReply((body) => ({ ...body, results: transform(body.results) }));
}

function takeBatches(network) {
  return network.takeRequests().flatMap(({ body }) => (body ? [body.ops] : []));
}

function takeBatchSizes(network) {
  return takeBatches(network).map((ops) => ops.length);
}

const MALFORMED_VERDICTS = {
  'an unknown status': ({ id }) => ({ id, status: 'queued' }),
  'a rejection without a reason': ({ id }) => ({ id, status: 'rejected' }),
  'an unknown id': () => ({ id: randomUUID(), status: 'accepted' }),
  'a null result': () => null,
};

for (const [description, corruptVerdict] of Object.entries(MALFORMED_VERDICTS)) {
  test(`${description} settles nothing`, async () => {
    const { phone, network, getState } = await createOfflineFixture(1);
    network.interceptRequests(
      '/ops',
      transformResults((results) => results.map(corruptVerdict)),
    );
    await awaitWithSync(phone.connectNetwork());
    assert.deepEqual([getState().unsentCount, getState().failureCode], [1, 'unexpected_reply']);
  });
}

test('a verdict for a queued op that was not in the request settles nothing', async () => {
  const { phone, network, unsentOps, getState } = await createOfflineFixture(201);
  const extraVerdict = { id: unsentOps[200].id, status: 'accepted' };
  const addVerdict = transformResults((results) => [...results, extraVerdict]);
  network.interceptRequests('/ops', addVerdict, 1);
  network.interceptRequests('/ops', dropRequest);

  await awaitWithSync(phone.connectNetwork());

  assert.equal(getState().unsentCount, 1);
});

test('ops that a reply omits are sent again, without those that it lists', async () => {
  const { phone, network, unsentOps } = await createOfflineFixture(3);
  const keepSecondResult = transformResults((results) => [results[1]]);
  network.interceptRequests('/ops', keepSecondResult, 1);

  await awaitWithSync(phone.connectNetwork());

  assert.deepEqual(takeBatches(network), [unsentOps, [unsentOps[0], unsentOps[2]]]);
});

test('a batch holds at most 200 ops', async () => {
  const { phone, network } = await createOfflineFixture(450);
  await awaitWithSync(phone.connectNetwork());
  assert.deepEqual(takeBatchSizes(network), [200, 200, 50]);
});

test('a 413 halves the batch until it fits', async () => {
  const { phone, network } = await createOfflineFixture(16);
  network.interceptRequests('/ops', (forward, { body }) =>
    body.ops.length > 5 ? new Response('', { status: 413 }) : forward(),
  );
  await awaitWithSync(phone.connectNetwork());
  assert.deepEqual(takeBatchSizes(network), [16, 8, 4, 4, 4, 4]);
});

test('a 413 for a single op keeps the op', async () => {
  const { phone, network, getState } = await createOfflineFixture(1);
  network.interceptRequests('/ops', replyWith(413, ''));
  await awaitWithSync(phone.connectNetwork());
  assert.deepEqual([getState().unsentCount, getState().failureCode], [1, 'too_large']);
});

const DELAYS_MS_BY_RETRY_AFTER = { 90: 90_000, 1: 5000, invalid: 5000 };

for (const [retryAfter, expectedDelayMs] of Object.entries(DELAYS_MS_BY_RETRY_AFTER)) {
  test(`a first 429 with Retry-After "${retryAfter}" waits ${expectedDelayMs} ms`, async () => {
    const { clock, network, moveStop } = await createRunningFixture();
    network.interceptRequests('/ops', replyWith(429, '', { 'Retry-After': retryAfter }), 1);
    await moveStop(1);
    await clock.advanceTime(2 * MINUTE_MS);
    assert.deepEqual(network.takeIntervalsMs('/ops'), [expectedDelayMs]);
  });
}
