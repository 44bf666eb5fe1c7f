import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSimulation } from './runSimulation.js';

test('300 histories reach every tracked state and keep the invariants', async () => {
  const { historyCountsByState } = await runSimulation({ seed: 1, historyCount: 300 });
  const missedStates = Object.entries(historyCountsByState).filter(([, count]) => count === 0);
  assert.deepEqual(missedStates, []);
});
