import { RequestFailure } from './requestFailure.js';

export const REQUEST_TIMEOUT_MS = 15_000;

function parseJsonOrUndefined(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toRequestFailure(error) {
  return error instanceof RequestFailure
    ? error
    : new RequestFailure('unreachable', { cause: error });
}

/** Creates the HTTP layer: JSON requests with a timeout that includes reading the body. */
export function createTransport({ apiUrl, fetch, clock }) {
  const abortCallbacks = new Set();
  let isClosed = false;

  async function fetchReply({ method, path, headers, body }, signal) {
    const sentAtMs = clock.now();
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        Accept: 'application/json',
        // expo/fetch ignores the `cache` option, and Android would keep replies on disk.
        'Cache-Control': 'no-store',
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
      credentials: 'omit',
      redirect: 'error',
      signal,
    });
    const text = response.status === 304 ? '' : await response.text();
    // Timers stop while the app is suspended. A reply read hours late would set the clock back.
    if (clock.now() - sentAtMs > REQUEST_TIMEOUT_MS) throw new RequestFailure('timeout');
    return { status: response.status, headers: response.headers, body: parseJsonOrUndefined(text) };
  }

  /** Resolves to `{ status, headers, body }`, or rejects with a RequestFailure. */
  function sendRequest(request) {
    if (isClosed) return Promise.reject(new RequestFailure('unreachable'));
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = clock.setTimeout(() => abortRequest('timeout'), REQUEST_TIMEOUT_MS);

      function releaseRequest() {
        clock.clearTimeout(timer);
        abortCallbacks.delete(abortRequest);
      }

      // Rejects directly: the error that fetch throws on abort differs between platforms.
      function abortRequest(code) {
        releaseRequest();
        reject(new RequestFailure(code));
        controller.abort();
      }

      abortCallbacks.add(abortRequest);
      fetchReply(request, controller.signal)
        .finally(releaseRequest)
        .then(resolve, (error) => reject(toRequestFailure(error)));
    });
  }

  /** Aborts the requests in flight and refuses new ones. */
  function close() {
    isClosed = true;
    for (const abortRequest of abortCallbacks) abortRequest('unreachable');
  }

  return { sendRequest, close };
}
