import assert from 'node:assert/strict';
import { NOON } from '../support/apiFixture.js';
import { testContract } from './backends.js';

testContract('a deletion request is stored as open', async ({ backend, caller, monitor }) => {
  const { status, body } = await caller.requestDeletion();
  assert.equal(status, 200);
  assert.deepEqual(body, { id: body.id, monitorId: monitor.id, createdAt: NOON, status: 'open' });
  assert.deepEqual(await backend.listDeletionRequests(), [body]);
});

testContract('concurrent deletion requests yield the same request', async ({ backend, caller }) => {
  const [first, second] = await Promise.all([caller.requestDeletion(), caller.requestDeletion()]);
  assert.deepEqual(second.body, first.body);
  assert.deepEqual(await backend.listDeletionRequests(), [first.body]);
});

testContract('a deletion request may have an empty JSON body', async ({ caller }) => {
  assert.equal((await caller.sendRequest('POST', '/deletion-requests', { body: '' })).status, 200);
});
