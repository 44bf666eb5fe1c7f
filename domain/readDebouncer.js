/** Time for which a code must be out of view before it counts as presented again. */
export const READ_GAP_MS = 2000;

/** Creates a filter that reduces the camera's per-frame reads to one read per presented code. */
export function createReadDebouncer() {
  const lastSeenMsByCode = new Map();
  return {
    /** Records a read at monotonic time `nowMs`. Returns true if `code` was not already in view. */
    acceptRead(code, nowMs) {
      for (const [seenCode, lastSeenMs] of lastSeenMsByCode) {
        if (nowMs - lastSeenMs >= READ_GAP_MS) lastSeenMsByCode.delete(seenCode);
      }
      const isNewRead = !lastSeenMsByCode.has(code);
      lastSeenMsByCode.set(code, nowMs);
      return isNewRead;
    },
  };
}
