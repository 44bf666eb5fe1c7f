import { defineObject, STRING } from './http/jsonSchema.js';

const schema = { response: { 200: defineObject({ status: STRING }) } };

export function addHealthRoute(app) {
  app.get('/health', { schema, config: { isPublic: true } }, async () => {
    await app.tasks.checkHealth();
    return { status: 'ok' };
  });
}
