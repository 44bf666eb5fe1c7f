import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatchQueue } from '../../server/tasks/batchQueue.js';

test('each item gets its own result', async () => {
  const enqueue = createBatchQueue(async (numbers) => numbers.map((number) => number * 2));
  assert.deepEqual(await Promise.all([1, 2, 3].map(enqueue)), [2, 4, 6]);
});

test('batches keep the arrival order and respect maxBatchSize', async () => {
  const batches = [];
  const enqueue = createBatchQueue(
    async (sizes) => {
      batches.push(sizes);
    },
    { maxBatchSize: 5, getItemSize: (size) => size },
  );
  await Promise.all([2, 3, 9, 1, 1].map(enqueue));
  assert.deepEqual(batches, [[2, 3], [9], [1, 1]]);
});

test('a failed batch does not stop the queue', async () => {
  const enqueue = createBatchQueue(async (texts) => texts.map((text) => JSON.parse(text)));
  await assert.rejects(enqueue('{'), SyntaxError);
  assert.equal(await enqueue('1'), 1);
});
