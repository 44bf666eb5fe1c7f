/**
 * Creates `enqueue(item)`, which processes concurrent items together. An idle queue starts a batch
 * at once. While one is running, items accumulate, and only a full batch starts beside it.
 *
 * @param processBatch Receives the items in arrival order. Resolves to nothing, or to one result
 *   (or promise of one) per item. If it rejects, every item of the batch rejects.
 * @param concurrency Limit on the number of running batches.
 * @param maxBatchSize Limit on the sum of `getItemSize(item)`. A batch has at least one item.
 */
export function createBatchQueue(
  processBatch,
  { concurrency = 1, maxBatchSize = Infinity, getItemSize = () => 1 } = {},
) {
  const pendingBatches = [];
  let runningCount = 0;

  async function runBatch({ jobs }) {
    runningCount += 1;
    try {
      const results = await processBatch(jobs.map((job) => job.item));
      jobs.forEach((job, index) => job.resolve(results?.[index]));
    } catch (error) {
      jobs.forEach((job) => job.reject(error));
    }
    runningCount -= 1;
    startBatches();
  }

  function startBatches() {
    // Every pending batch but the last is full.
    while (pendingBatches.length > 1 && runningCount < concurrency)
      runBatch(pendingBatches.shift());
    if (pendingBatches.length === 1 && runningCount === 0) runBatch(pendingBatches.shift());
  }

  function getOpenBatch(itemSize) {
    const lastBatch = pendingBatches.at(-1);
    if (lastBatch && lastBatch.size + itemSize <= maxBatchSize) return lastBatch;
    pendingBatches.push({ jobs: [], size: 0 });
    // Deferred, so that requests read in the same event loop iteration share a batch.
    setImmediate(startBatches);
    return pendingBatches.at(-1);
  }

  return function enqueue(item) {
    const itemSize = getItemSize(item);
    const batch = getOpenBatch(itemSize);
    batch.size += itemSize;
    return new Promise((resolve, reject) => batch.jobs.push({ item, resolve, reject }));
  };
}
