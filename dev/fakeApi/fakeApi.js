import { Buffer } from 'node:buffer';
import { getLocalDate } from '../../domain/calendar.js';
import { MAX_BODY_BYTES } from '../../domain/limits.js';
import { authenticateRequest, handleDeletionRequest, handleLoginRequest } from './accounts.js';
import { handleAssignments } from './assignments.js';
import { createFaults } from './faults.js';
import { handleOps } from './ops.js';
import { createResponse, ErrorReply } from './replies.js';
import { handleRouteSearch } from './routeSearch.js';
import { createStore } from './store.js';

const HANDLERS = {
  'POST /auth/login': handleLoginRequest,
  'GET /assignments': handleAssignments,
  'GET /routes': handleRouteSearch,
  'POST /ops': handleOps,
  'POST /deletion-requests': handleDeletionRequest,
};

function parseBody(text) {
  if (!text) return undefined;
  if (Buffer.byteLength(text) > MAX_BODY_BYTES) throw new ErrorReply(413, 'too_large');
  try {
    return JSON.parse(text);
  } catch {
    throw new ErrorReply(400, 'bad_request');
  }
}

// Uses the global setTimeout, so that a test's fake timers control it.
function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}

/**
 * Creates an in-memory fake of the five API calls. Returns `{ fetch, faults, store }`.
 * `fetch(url, init)` ignores the URL's origin and takes a string body.
 */
export function createFakeApi({ district, timeZone, now = Date.now }) {
  const store = createStore(district);
  const faults = createFaults();

  function routeRequest(url, init) {
    const handleRequest = HANDLERS[`${init.method ?? 'GET'} ${url.pathname}`];
    if (!handleRequest) throw new ErrorReply(404, 'not_found');
    const nowMs = now();
    const headers = new Headers(init.headers);
    return handleRequest({
      store,
      faults,
      timeZone,
      nowMs,
      serverTime: new Date(nowMs).toISOString(),
      today: getLocalDate(nowMs, timeZone),
      session:
        handleRequest === handleLoginRequest ? null : authenticateRequest(store, headers, nowMs),
      headers,
      query: Object.fromEntries(url.searchParams),
      body: parseBody(init.body),
    });
  }

  function getReply(url, init, failure) {
    try {
      if (failure?.status) {
        throw new ErrorReply(failure.status, failure.code ?? 'unavailable', failure.headers);
      }
      return routeRequest(url, init);
    } catch (error) {
      if (error instanceof ErrorReply) return error.reply;
      throw error;
    }
  }

  async function fetch(address, init = {}) {
    if (init.signal?.aborted) throw init.signal.reason;
    const url = new URL(address);
    const failure = faults.consumeFailure(url.pathname);
    if (failure && !failure.status && !failure.isReplyLost) throw new TypeError('fetch failed');

    const response = createResponse(getReply(url, init, failure));
    if (faults.getDelayMs() > 0) await waitForDelay(faults.getDelayMs(), init.signal);
    if (failure?.isReplyLost) throw new TypeError('fetch failed');
    return response;
  }

  return { fetch, faults, store };
}
