import { loginRequestSchema } from '../../domain/requestSchemas.js';
import { defineObject, NULLABLE_STRING, STRING } from './http/jsonSchema.js';

const schema = {
  body: loginRequestSchema,
  response: {
    200: defineObject({
      token: STRING,
      monitor: defineObject({
        id: STRING,
        fullName: STRING,
        phone: NULLABLE_STRING,
        username: NULLABLE_STRING,
        email: NULLABLE_STRING,
      }),
    }),
  },
};

export function addLoginRoute(app) {
  app.post('/auth/login', { schema, config: { isPublic: true } }, (request) =>
    app.tasks.logInMonitor(request.body),
  );
}
