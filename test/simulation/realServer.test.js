import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRealBackend } from '../support/realBackend.js';
import { runSimulation } from './runSimulation.js';

test('12 histories keep the invariants on the real server and PostgreSQL', async () => {
  const { historyCountsByState } = await runSimulation({
    createBackend: createRealBackend,
    seed: 2,
    historyCount: 12,
  });
  assert.ok(historyCountsByState['judged op sent again'] > 0);
  assert.ok(historyCountsByState['request repeated concurrently'] > 0);
});
