/** Thrown by a handler to send the API's error body. */
export class ErrorReply extends Error {
  constructor(status, code, headers = {}) {
    super(`The fake API refused the request with ${code}.`);
    this.reply = { status, headers, body: { error: code, message: this.message } };
  }
}

/** Returns `input` as parsed by the zod `schema`, or throws a 400 reply. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ErrorReply(400, 'bad_request');
  return result.data;
}

export function createResponse({ status = 200, headers = {}, body }) {
  return new Response(body === undefined ? null : JSON.stringify(body), {
    status,
    headers: { 'cache-control': 'no-store', 'content-type': 'application/json', ...headers },
  });
}
