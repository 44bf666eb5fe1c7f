/** A refused request. `code` is the `error` field of the reply. */
export class RequestError extends Error {
  name = 'RequestError';

  constructor(code, message, { retryAfterMs } = {}) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
