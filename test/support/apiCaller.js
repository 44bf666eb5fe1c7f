/** Sends one request to `{ apiUrl, fetch }`. Returns `{ status, headers, body }`. */
export async function callApi({ apiUrl, fetch }, method, path, options = {}) {
  const { token, json, body = JSON.stringify(json), headers } = options;
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    body,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text === '' ? null : JSON.parse(text),
  };
}

export function postLogin(server, login, password, deviceId = 'device-1') {
  return callApi(server, 'POST', '/auth/login', { json: { login, password, deviceId } });
}

/** Creates the authenticated calls for `token`. Pulls cover `defaultRange` unless given a range. */
export function createCaller(server, token, defaultRange) {
  const sendRequest = (method, path, options) =>
    callApi(server, method, path, { token, ...options });
  const postOps = (ops) => sendRequest('POST', '/ops', { json: { ops } });
  const getAssignments = ({ range: { from, to } = defaultRange, etag } = {}) =>
    sendRequest('GET', `/assignments?from=${from}&to=${to}`, {
      headers: etag && { 'if-none-match': etag },
    });

  return {
    token,
    sendRequest,
    postOps,
    getAssignments,
    /** Returns the body of an unconditional pull. */
    pullSnapshot: async (range) => (await getAssignments({ range })).body,
    /** Posts `ops` as one batch. Returns `accepted` or the rejection reason for each. */
    async submitOps(...ops) {
      const { body } = await postOps(ops);
      return body.results.map(({ status, reason }) => reason ?? status);
    },
    searchRoutes: (driverCode) =>
      sendRequest('GET', `/routes?driverCode=${encodeURIComponent(driverCode)}`),
    requestDeletion: () => sendRequest('POST', '/deletion-requests'),
    /** Returns a caller with the same token for another server of the same database. */
    connectTo: (otherServer) => createCaller(otherServer, token, defaultRange),
  };
}
