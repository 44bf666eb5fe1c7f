const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Requires a bearer token on every route without `config.isPublic`, and sets `request.session`. */
export function addAuthentication(app) {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    request.session = await app.tasks.authenticateToken(token);
  });
}
