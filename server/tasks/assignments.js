import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import pLimit from 'p-limit';
import { getContactRange, getLocalDate } from '../../domain/calendar.js';
import { runSnapshotTransaction } from '../sql/pool.js';
import { readSummaries } from '../sql/assignmentSummaries.js';
import { createBatchQueue } from './batchQueue.js';
import { isRangeWithin, readSnapshot } from './snapshot.js';

const MAX_CACHED_VALIDATORS = 20_000;
const MAX_CACHED_STUDENT_IDS = 1_000_000;
const SUMMARY_CONCURRENCY = 2;
const MAX_SUMMARIES_PER_QUERY = 100;

// Leaves connections for ops when a whole fleet pulls at once, and bounds the memory in use.
const SNAPSHOT_CONCURRENCY = 4;

// Weak, because replies with the same tag differ in serverTime and in content encoding.
function computeEtag(body) {
  return `W/"${hash('sha256', JSON.stringify(body), 'base64url').slice(0, 27)}"`;
}

export function createAssignmentTasks({ pool, routeCache, timeZone, now }) {
  // For each monitor and date range: the last ETag, and the fingerprint under which it holds.
  const validators = new LRUCache({
    max: MAX_CACHED_VALIDATORS,
    maxSize: MAX_CACHED_STUDENT_IDS,
    sizeCalculation: ({ studentIds }) => studentIds.length + 1,
  });
  const readSummary = createBatchQueue((scopes) => readSummaries(pool, scopes), {
    concurrency: SUMMARY_CONCURRENCY,
    maxBatchSize: MAX_SUMMARIES_PER_QUERY,
  });
  const limitSnapshots = pLimit(SNAPSHOT_CONCURRENCY);

  function buildScope(monitorId, { from, to }) {
    const startInstant = DateTime.fromISO(from, { zone: timeZone }).toISO();
    const endInstant = DateTime.fromISO(to, { zone: timeZone }).endOf('day').toISO();
    return { monitorId, from, to, startInstant, endInstant };
  }

  async function isValidatorCurrent({ scope, studentIds, fingerprint }) {
    const summary = await readSummary({ ...scope, studentIds });
    return summary.fingerprint === fingerprint;
  }

  /**
   * Returns `{ etag, body }` for the monitor's services in `range`. `body` lacks `serverTime`, and
   * is null if `isKnownEtag(etag)` says that the caller has it already.
   */
  async function getAssignments(monitorId, range, isKnownEtag) {
    const contactRange = getContactRange(getLocalDate(now(), timeZone));
    // Outside the contact range the body also depends on today's date and on unlisted services,
    // neither of which the fingerprint covers.
    const isCacheable = isRangeWithin(range, contactRange);
    const cacheKey = `${monitorId}:${range.from}:${range.to}`;

    const validator = isCacheable ? validators.get(cacheKey) : undefined;
    if (validator && isKnownEtag(validator.etag) && (await isValidatorCurrent(validator))) {
      return { etag: validator.etag, body: null };
    }

    const scope = validator?.scope ?? buildScope(monitorId, range);
    const { snapshot, fingerprint, studentIds } = await limitSnapshots(() =>
      runSnapshotTransaction(pool, (client) =>
        readSnapshot(client, routeCache, { scope, contactRange }),
      ),
    );
    const body = { timeZone, ...snapshot };
    const etag = computeEtag(body);
    if (isCacheable) validators.set(cacheKey, { etag, scope, studentIds, fingerprint });
    return { etag, body: isKnownEtag(etag) ? null : body };
  }

  return { getAssignments };
}
