import { RequestError } from '../../tasks/requestError.js';

function compileZodValidator({ schema, httpPart }) {
  return (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    const [{ path, message }] = result.error.issues;
    const fieldName = [httpPart, ...path].join('.');
    return { error: new RequestError('bad_request', `${fieldName}: ${message}`) };
  };
}

/** Parses JSON bodies, and validates each route's `body` and `querystring` with its zod schemas. */
export function addRequestParsing(app) {
  // A `__proto__` key is removed instead of refused, because one bad op must not fail its batch.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // HTTP clients commonly send this content type on a POST without a body.
    if (text === '') done(null, undefined);
    else parseJson(request, text, done);
  });
  app.setValidatorCompiler(compileZodValidator);
}
