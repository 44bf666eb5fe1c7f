import { defineObject, STRING } from './http/jsonSchema.js';

const schema = {
  response: {
    200: defineObject({ id: STRING, monitorId: STRING, createdAt: STRING, status: STRING }),
  },
};

export function addDeletionRequestRoute(app) {
  app.post('/deletion-requests', { schema }, (request) =>
    app.tasks.requestDeletion(request.session.monitorId),
  );
}
