export const waitForever = () => new Promise(() => {});

export async function dropRequest() {
  throw new TypeError('Injected connection reset');
}

export const dropReply = (forward) => forward().then(dropRequest);

export function replyWith(status, text, headers) {
  return async () => new Response(text, { status, headers });
}

/** Returns a handler that replaces the server's JSON body with `transform(body)`. */
export function transformReply(transform) {
  return async (forward) => Response.json(transform(await (await forward()).json()));
}

/** Wraps `backend` so that a test can read and intercept the requests of one phone. */
export function createInterceptedNetwork(backend, clock) {
  const requests = [];
  let interceptors = [];

  /** Lets `handler(forward, request)` answer the next `count` requests to `path`. */
  function interceptRequests(path, handler, count = Infinity) {
    interceptors.push({ path, handler, count });
  }

  return {
    apiUrl: backend.apiUrl,
    interceptRequests,

    async fetch(url, init) {
      const { pathname: path, search } = new URL(url);
      const body = init.body && JSON.parse(init.body);
      const request = { ...init, path, search, body, sentAtMs: clock.now() };
      requests.push(request);

      const forward = (overrides) => backend.fetch(url, { ...init, ...overrides });
      const interceptor = interceptors.find((entry) => entry.path === path && entry.count > 0);
      if (!interceptor) return forward();
      interceptor.count -= 1;
      return interceptor.handler(forward, request);
    },

    /** Withholds the reply to the next request to `path`. Returns the function that delivers it. */
    withholdReply(path) {
      let deliverReply;
      const delivered = new Promise((resolve) => (deliverReply = resolve));
      interceptRequests(path, (forward) => forward().finally(() => delivered), 1);
      return deliverReply;
    },

    clearInterceptors() {
      interceptors = [];
    },

    /** Returns the requests made since the previous call. */
    takeRequests: () => requests.splice(0),
    takeRequestPaths: () => requests.splice(0).map(({ path }) => path),

    /** Takes the requests, and returns the time between consecutive ones to `path`. */
    takeIntervalsMs(path) {
      const matches = requests.splice(0).filter((request) => request.path === path);
      return matches.slice(1).map(({ sentAtMs }, index) => sentAtMs - matches[index].sentAtMs);
    },
  };
}
