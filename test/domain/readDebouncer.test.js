import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReadDebouncer, READ_GAP_MS } from '../../domain/readDebouncer.js';

const FRAME_MS = 1000 / 30;

function filterFrames(codes) {
  const debouncer = createReadDebouncer();
  return codes.filter((code, index) => debouncer.acceptRead(code, index * FRAME_MS));
}

test('a code held for 3 s at 30 reads a second is one read', () => {
  assert.deepEqual(filterFrames(Array(90).fill('A')), ['A']);
});

test('two codes that alternate in view are one read each', () => {
  assert.deepEqual(filterFrames(Array(45).fill(['A', 'B']).flat()), ['A', 'B']);
});

test('a code that left the view is read again', () => {
  const debouncer = createReadDebouncer();
  debouncer.acceptRead('A', 0);
  assert.equal(debouncer.acceptRead('A', READ_GAP_MS), true);
});
