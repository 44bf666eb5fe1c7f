/**
 * Creates `enqueue(item)`, which processes concurrent items together. Items accumulate only while
 * `concurrency` batches are running, so an idle queue adds no delay.
 *
 * @param processBatch Receives the items in arrival order. Resolves to nothing, or to one result
 *   (or promise of one) per item. If it rejects, every item of the batch rejects.
 * @param maxBatchSize Limit on the sum of `getItemSize(item)`. A batch has at least one item.
 */
export function createBatchQueue(
  processBatch,
  { concurrency = 1, maxBatchSize = Infinity, getItemSize = () => 1 } = {},
) {
  const pendingJobs = [];
  let runningCount = 0;

  function dequeueBatch() {
    let batchSize = 0;
    const overflowIndex = pendingJobs.findIndex(({ item }, index) => {
      batchSize += getItemSize(item);
      return index > 0 && batchSize > maxBatchSize;
    });
    return pendingJobs.splice(0, overflowIndex === -1 ? pendingJobs.length : overflowIndex);
  }

  async function drainQueue() {
    while (pendingJobs.length > 0) {
      const jobs = dequeueBatch();
      try {
        const results = await processBatch(jobs.map((job) => job.item));
        jobs.forEach((job, index) => job.resolve(results?.[index]));
      } catch (error) {
        jobs.forEach((job) => job.reject(error));
      }
    }
    runningCount -= 1;
  }

  return function enqueue(item) {
    return new Promise((resolve, reject) => {
      pendingJobs.push({ item, resolve, reject });
      if (runningCount < concurrency) {
        runningCount += 1;
        // Deferred, so that requests read in the same event loop iteration share a batch.
        setImmediate(drainQueue);
      }
    });
  };
}
