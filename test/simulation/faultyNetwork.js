const ONE_WAY_LATENCY_MS = 25;

function buildReply(status, text, headers = {}) {
  return { status, text, headers: new Headers(headers) };
}

function throwConnectionReset() {
  throw new TypeError('Injected connection reset');
}

function omitAlternateResults(reply) {
  const body = reply.text && JSON.parse(reply.text);
  if (!body.results) return reply;
  const results = body.results.filter((_, index) => index % 2 === 1);
  return { ...reply, text: JSON.stringify({ ...body, results }) };
}

// Each resolves to the reply that the phone receives. `forward` delivers the request to the server.
const FAULT_HANDLERS = {
  'request lost': async () => throwConnectionReset(),
  'reply lost': ({ forward }) => forward().then(throwConnectionReset),
  'request delayed': ({ forward, waitForDelay }) => waitForDelay().then(forward),
  'reply delayed': ({ forward, waitForDelay }) => forward().finally(waitForDelay),
  'request repeated concurrently': ({ forward }) =>
    Promise.all([forward(), forward()]).then(([reply]) => reply),
  'request repeated later': ({ forward, waitForDelay }) => {
    waitForDelay().then(forward);
    return forward();
  },
  'earlier verdicts repeated': async ({ lastOpsReply }) => lastOpsReply ?? throwConnectionReset(),
  'reply truncated': ({ forward }) =>
    forward().then((reply) => ({ ...reply, text: reply.text.slice(0, -10) })),
  'verdicts omitted': ({ forward }) => forward().then(omitAlternateResults),
  'Wi-Fi login page': async () => buildReply(200, '<html><body>Accept the terms</body></html>'),
  'proxy 401': async () => buildReply(401, 'Unauthorized'),
  'status 413': async () => buildReply(413, ''),
  'status 429': async () => buildReply(429, '', { 'Retry-After': '45' }),
  'status 503': async () => buildReply(503, ''),
};

export const NETWORK_FAULT_NAMES = Object.keys(FAULT_HANDLERS);

/**
 * Creates one phone's connection to `backend`.
 *
 * @param onServerReply Called with `(path, reply)` for every reply, even one that is then lost.
 * @param onFault Called with the name of each fault that affects a request.
 */
export function createFaultyNetwork({ backend, clock, onServerReply, onFault }) {
  let faults = [];
  let lastOpsReply = null;

  const waitFor = (delayMs) => new Promise((resolve) => clock.setTimeout(resolve, delayMs));

  // The signal is not forwarded: a request that the phone has aborted can still arrive.
  async function callBackend(path, { signal, ...init }) {
    const response = await backend.fetch(`${backend.apiUrl}${path}`, init);
    const { status, headers } = response;
    const reply = { status, headers, text: await response.text() };
    if (path === '/ops' && status === 200) lastOpsReply = reply;
    onServerReply(path, reply);
    return reply;
  }

  function consumeFault(path) {
    const fault = faults.find(({ pathPrefix, count }) => count > 0 && path.startsWith(pathPrefix));
    if (!fault || fault.skipCount-- > 0) return null;
    fault.count -= 1;
    onFault(fault.faultName);
    return fault;
  }

  function routeRequest(path, init) {
    function forward() {
      const pendingReply = callBackend(path, init);
      clock.blockUntil(pendingReply);
      return pendingReply;
    }
    const fault = consumeFault(path);
    if (!fault) return forward();
    const waitForDelay = () => waitFor(fault.delayMs);
    return FAULT_HANDLERS[fault.faultName]({ forward, waitForDelay, lastOpsReply });
  }

  return {
    apiUrl: backend.apiUrl,
    async fetch(url, init) {
      await waitFor(ONE_WAY_LATENCY_MS);
      const reply = await routeRequest(url.slice(backend.apiUrl.length), init);
      await waitFor(ONE_WAY_LATENCY_MS);
      return { ...reply, text: async () => reply.text };
    },
    injectFault(fault) {
      faults.unshift({ ...fault });
    },
    clearFaults() {
      faults = [];
    },
  };
}
