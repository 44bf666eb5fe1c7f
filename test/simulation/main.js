import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { Semaphore } from 'async-mutex';
import { z } from 'zod';
import { TRACKED_STATES } from './observer.js';

// Each batch has its own seed, so a failure can be reproduced without the batches before it.
const BATCH_SIZE = 500;

const optionsSchema = z.looseObject({
  seed: z.coerce.number().int().default(1),
  count: z.coerce.number().int().positive().default(10_000),
  jobs: z.coerce.number().int().positive().default(availableParallelism()),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string' },
      count: { type: 'string' },
      jobs: { type: 'string' },
      shrink: { type: 'boolean' },
      'real-server': { type: 'boolean' },
    },
  });
  return optionsSchema.parse(values);
}

async function runBatch(options, batchIndex) {
  const workerData = {
    seed: options.seed + batchIndex,
    historyCount: Math.min(BATCH_SIZE, options.count - batchIndex * BATCH_SIZE),
    shouldShrink: options.shrink,
    usesRealServer: options['real-server'],
  };
  const worker = new Worker(new URL('./worker.js', import.meta.url), { workerData });
  const [totals] = await once(worker, 'message');
  console.log(`Seed ${workerData.seed}: ${workerData.historyCount} histories passed.`);
  return totals;
}

function printSummary(batches) {
  const sumBatches = (getCount) => batches.reduce((sum, batch) => sum + getCount(batch), 0);
  const stepCount = sumBatches((batch) => batch.stepCount);
  const greenOpCount = sumBatches((batch) => batch.greenOpCount);
  console.log(`Every invariant held over ${stepCount} steps and ${greenOpCount} recorded actions.`);
  console.log('Histories that reached each state:');
  for (const stateName of TRACKED_STATES) {
    const historyCount = sumBatches((batch) => batch.historyCountsByState[stateName]);
    console.log(`${String(historyCount).padStart(8)}  ${stateName}`);
  }
}

const options = parseOptions();
const semaphore = new Semaphore(options.jobs);
const pendingBatches = Array.from({ length: Math.ceil(options.count / BATCH_SIZE) }, (_, index) =>
  semaphore.runExclusive(() => runBatch(options, index)),
);
printSummary(await Promise.all(pendingBatches));
