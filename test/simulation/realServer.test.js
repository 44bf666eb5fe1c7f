import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSimulation } from './runSimulation.js';

test('10 histories keep the invariants on the real server and PostgreSQL', async () => {
  const { historyCountsByState } = await runSimulation({
    usesRealServer: true,
    seed: 2,
    historyCount: 10,
  });
  assert.ok(historyCountsByState['judged op sent again'] > 0);
  assert.ok(historyCountsByState['request repeated concurrently'] > 0);
});
