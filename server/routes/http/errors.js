import { isDatabaseUnavailable } from '../../sql/availability.js';
import { RequestError } from '../../tasks/requestError.js';

const STATUS_BY_CODE = {
  bad_request: 400,
  wrong_credentials: 401,
  session_expired: 401,
  account_disabled: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
};

function toRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error.statusCode === 413) return new RequestError('too_large', error.message);
  if (error.statusCode < 500) return new RequestError('bad_request', error.message);
  if (isDatabaseUnavailable(error)) {
    return new RequestError('unavailable', 'The database is unavailable.');
  }
  return new RequestError('internal_error', 'The server failed to process the request.');
}

// The message and PostgreSQL's detail are omitted, because they can quote a row or a request.
function describeForLog({ name, message, code, constraint, stack }) {
  const frames = stack.slice(stack.indexOf(message) + message.length).trim();
  return { name, code, constraint, frames };
}

/** Sends `{ error, message }` for any error raised while handling a request. */
export function sendError(error, request, reply) {
  const { code, message, retryAfterMs } = toRequestError(error);
  const status = STATUS_BY_CODE[code];

  const logFields = { route: request.routeOptions.url, status, code };
  if (status < 500) request.log.info(logFields, 'Request refused');
  else request.log.error({ ...logFields, cause: describeForLog(error) }, 'Request failed');

  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // Errors raised by the router skip the hook that sets Cache-Control.
  reply.status(status).header('cache-control', 'no-store').send({ error: code, message });
}

export function rejectUnknownRoute() {
  throw new RequestError('not_found', 'No route matches the method and path.');
}

/** Answers a request that Node's HTTP parser refused or that timed out. It has no reply object. */
export function sendClientError(error, socket) {
  const body = JSON.stringify({
    error: 'bad_request',
    message: `The HTTP request is malformed or incomplete (${error.code}).`,
  });
  const headerLines = [
    'HTTP/1.1 400 Bad Request',
    'Cache-Control: no-store',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroySoon();
}
