/**
 * A request that produced no usable reply. `code` is `unreachable`, `timeout`, `unexpected_reply`,
 * `unavailable`, `too_large`, `too_many_requests`, `wrong_credentials`, `session_expired` or
 * `account_disabled`.
 */
export class RequestFailure extends Error {
  constructor(code, { retryAfterMs = 0, cause } = {}) {
    super(`API request failed with code ${code}`, { cause });
    this.name = 'RequestFailure';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

const AUTH_CODES_BY_STATUS = {
  401: ['wrong_credentials', 'session_expired'],
  403: ['account_disabled'],
};

// Timers overflow above 2^31 ms and then fire immediately.
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

function parseRetryAfterMs(headers) {
  const seconds = Number(headers.get('Retry-After'));
  return seconds > 0 ? Math.min(seconds * 1000, MAX_RETRY_AFTER_MS) : 0;
}

/** Converts a reply with an error status to a RequestFailure. */
export function classifyErrorReply({ status, headers, body }) {
  // Proxies and captive portals also answer 401 and 403, so these count only with the API's body.
  if (AUTH_CODES_BY_STATUS[status]?.includes(body?.error)) return new RequestFailure(body.error);
  if (status === 413) return new RequestFailure('too_large');
  if (status === 429) {
    return new RequestFailure('too_many_requests', { retryAfterMs: parseRetryAfterMs(headers) });
  }
  return new RequestFailure(status >= 500 ? 'unavailable' : 'unexpected_reply');
}
