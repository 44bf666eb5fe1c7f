import { z } from 'zod';
import { MAX_OPS_PER_REQUEST } from '../../domain/limits.js';
import { RequestError } from '../tasks/requestError.js';
import { defineObject, defineObjectArray, NULLABLE_STRING, STRING } from './http/jsonSchema.js';

const schema = {
  // The elements are validated one by one, so that a malformed op does not fail its batch.
  body: z.object({ ops: z.array(z.unknown()) }),
  response: {
    200: defineObject({
      serverTime: STRING,
      results: defineObjectArray({ id: NULLABLE_STRING, status: STRING, reason: NULLABLE_STRING }),
    }),
  },
};

export function addOpsRoute(app) {
  // The reply is small and consists mostly of random ids, so compression is not worth its CPU time.
  app.post('/ops', { schema, compress: false }, async ({ session, body }) => {
    if (body.ops.length > MAX_OPS_PER_REQUEST) {
      throw new RequestError(
        'too_large',
        `body.ops has more than ${MAX_OPS_PER_REQUEST} elements.`,
      );
    }
    const results = await app.tasks.submitOps(session, body.ops);
    await app.tasks.recordSync(session);
    return { serverTime: app.tasks.getServerTime(), results };
  });
}
