import fc from 'fast-check';
import { createFakeBackend } from '../support/fakeBackend.js';
import { historyArbitrary } from './historyArbitrary.js';
import { TRACKED_STATES } from './observer.js';
import { runHistory } from './runHistory.js';
import { createSharedRealBackend } from './sharedRealBackend.js';

/**
 * Runs `historyCount` histories generated from `seed`, and rejects at the first that breaks an
 * invariant. With `shouldShrink`, that history is first reduced to a minimal one.
 * Resolves to `{ stepCount, greenOpCount, historyCountsByState }`.
 */
export async function runSimulation({ seed, historyCount, usesRealServer, shouldShrink }) {
  const realBackend = usesRealServer ? createSharedRealBackend() : null;
  const createBackend = realBackend?.createBackend ?? createFakeBackend;
  const historyCountsByState = Object.fromEntries(TRACKED_STATES.map((name) => [name, 0]));
  const totals = { stepCount: 0, greenOpCount: 0, historyCountsByState };
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { reachedStates, greenOpCount } = await runHistory(history, createBackend);
    totals.stepCount += history.steps.length;
    totals.greenOpCount += greenOpCount;
    for (const stateName of reachedStates) historyCountsByState[stateName] += 1;
  });
  try {
    await fc.assert(property, {
      seed,
      numRuns: historyCount,
      unbiased: true,
      endOnFailure: !shouldShrink,
    });
  } finally {
    await realBackend?.close();
  }
  return totals;
}
