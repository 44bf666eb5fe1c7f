import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImportFixture, expectFaults, SAMPLE_LINES } from './importFixture.js';

function createFixture(testContext) {
  return createImportFixture(testContext, ['routes', 'students', 'riders']);
}

test('replaces the riders of only the routes that the file names', async (t) => {
  const { importLines, listRiders } = await createFixture(t);
  await importLines('riders', ['north,2,001']);
  assert.deepEqual(await listRiders(), ['001 2 Pine', '003 1 Dock']);
});

test('counts added, changed and removed riders', async (t) => {
  const { importLines } = await createFixture(t);
  const { counts } = await importLines('riders', ['North,2,001', 'North,1,003']);
  assert.deepEqual(counts, { riders: { added: 1, changed: 1, removed: 1 } });
});

test('skips and reports an erased student', async (t) => {
  const { importLines, expectSuccess } = await createFixture(t);
  await expectSuccess('student', 'erase', '002', '--yes');
  const { counts, skipped } = await importLines('riders', SAMPLE_LINES.riders);
  assert.equal(counts.riders.added, 0);
  assert.deepEqual(skipped, [{ line: 3, reason: 'student "002" was erased' }]);
});

test('lists faults of every kind at once, by line', async (t) => {
  const { importLines } = await createFixture(t);
  const lines = ['North,1,1', 'West,1,001', 'North,9,002', 'North,x,003', 'North,2,002'];
  const faults = await expectFaults(importLines('riders', lines));
  assert.deepEqual(faults.match(/^[^:]+/gm), [
    'Line 2, column student_id',
    'Line 3, column route',
    'Line 4, column stop_order',
    'Line 5, column stop_order',
    'Line 6, column stop_order',
  ]);
});
