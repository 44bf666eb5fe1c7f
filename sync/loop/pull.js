import { getCacheRange, getLocalDate, isDateInRange } from '../../domain/calendar.js';
import { RequestFailure } from '../api/requestFailure.js';
import { listAssignmentChanges } from '../view/assignmentChanges.js';

const MAX_RANGE_ATTEMPTS = 2;

// The requested range depends on the device clock. A reply for the wrong days would evict the
// right ones, so it only corrects the clock, and the request is repeated.
async function fetchCurrentRange(api, serverClock, { content, metadata }) {
  let today = getLocalDate(serverClock.getNowMs(), content.assignments.timeZone);
  for (let attempt = 0; attempt < MAX_RANGE_ATTEMPTS; attempt += 1) {
    const reply = await api.fetchAssignments(getCacheRange(today), metadata.etag);
    serverClock.setServerTime(reply.serverTime);
    const { timeZone } = reply.assignments ?? content.assignments;
    const serverToday = getLocalDate(reply.serverTime, timeZone);
    if (serverToday === today) return { ...reply, today };
    today = serverToday;
  }
  throw new RequestFailure('unexpected_reply');
}

/** Downloads and stores today ±7 days. Resolves to the changes among today's services. */
export async function pullAssignments({ api, replica, serverClock }) {
  const previous = replica.getSnapshot();
  const { assignments, etag, serverTime, today } = await fetchCurrentRange(
    api,
    serverClock,
    previous,
  );
  await replica.applyPull(assignments, {
    etag,
    range: getCacheRange(today),
    pulledAt: serverTime,
    clockOffsetMs: serverClock.getOffsetMs(),
  });

  const wasTodayCached = previous.metadata.range && isDateInRange(today, previous.metadata.range);
  if (!assignments || !wasTodayCached) return [];
  return listAssignmentChanges(previous.content.assignments, assignments, today);
}
