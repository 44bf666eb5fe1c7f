import { dateRangeSchema } from '../../domain/requestSchemas.js';
import { assignmentsReplySchema } from './assignmentsSchema.js';

const schema = { querystring: dateRangeSchema, response: { 200: assignmentsReplySchema } };

/** Tests whether the If-None-Match header lists `etag`, ignoring the weak prefix. */
function matchesEtag(ifNoneMatch, etag) {
  return ifNoneMatch?.includes(etag.replace(/^W\//, '')) ?? false;
}

export function addAssignmentsRoute(app) {
  app.get('/assignments', { schema }, async ({ session, query, headers }, reply) => {
    const isKnownEtag = (etag) => matchesEtag(headers['if-none-match'], etag);
    const { etag, body } = await app.tasks.getAssignments(session.monitorId, query, isKnownEtag);
    await app.tasks.recordSync(session);

    const serverTime = app.tasks.getServerTime();
    reply.headers({ etag, 'x-server-time': serverTime });
    return body ? { serverTime, ...body } : reply.status(304).send();
  });
}
