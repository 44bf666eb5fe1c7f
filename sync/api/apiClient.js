import {
  assignmentsReplySchema,
  deletionReplySchema,
  instantSchema,
  loginReplySchema,
  opsReplySchema,
  routeSearchReplySchema,
} from './replySchemas.js';
import { classifyErrorReply, RequestFailure } from './requestFailure.js';
import { createTransport } from './transport.js';

function parseValue(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new RequestFailure('unexpected_reply', { cause: result.error });
  return result.data;
}

function parseReply(schema, reply) {
  if (reply.status < 200 || reply.status >= 300) throw classifyErrorReply(reply);
  return parseValue(schema, reply.body);
}

/** Creates the client for the five API calls. Each rejects only with a RequestFailure. */
export function createApiClient(adapters, token) {
  const { sendRequest, close } = createTransport(adapters);
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};

  async function callApi(schema, method, path, body) {
    return parseReply(schema, await sendRequest({ method, path, headers: authHeaders, body }));
  }

  /** Resolves to `{ assignments, etag, serverTime }`; `assignments` is null after a 304. */
  async function fetchAssignments({ from, to }, etag) {
    const reply = await sendRequest({
      method: 'GET',
      path: `/assignments?from=${from}&to=${to}`,
      headers: { ...authHeaders, ...(etag && { 'If-None-Match': etag }) },
    });
    if (etag && reply.status === 304) {
      const serverTime = parseValue(instantSchema, reply.headers.get('X-Server-Time'));
      return { assignments: null, etag: reply.headers.get('ETag') ?? etag, serverTime };
    }
    const { serverTime, ...assignments } = parseReply(assignmentsReplySchema, reply);
    return { assignments, etag: reply.headers.get('ETag'), serverTime };
  }

  return {
    logIn: (request) => callApi(loginReplySchema, 'POST', '/auth/login', request),
    fetchAssignments,
    sendOps: (ops) => callApi(opsReplySchema, 'POST', '/ops', { ops }),
    searchRoutes: (driverCode) =>
      callApi(
        routeSearchReplySchema,
        'GET',
        `/routes?driverCode=${encodeURIComponent(driverCode)}`,
      ),
    requestDeletion: () => callApi(deletionReplySchema, 'POST', '/deletion-requests', {}),
    close,
  };
}
