import { z } from 'zod';
import { driverCodeSchema } from '../../domain/requestSchemas.js';
import { BOOLEAN, defineObject, defineObjectArray, NUMBER, STRING } from './http/jsonSchema.js';

const routes = defineObjectArray({
  id: STRING,
  name: STRING,
  type: STRING,
  schoolName: STRING,
  driverCode: STRING,
  stops: defineObjectArray({
    order: NUMBER,
    name: STRING,
    scheduledTime: STRING,
    studentCount: NUMBER,
  }),
  services: defineObjectArray({
    id: STRING,
    date: STRING,
    status: STRING,
    vehicleLabel: STRING,
    assignedToMe: BOOLEAN,
  }),
});

const schema = {
  querystring: z.object({ driverCode: driverCodeSchema }),
  response: { 200: defineObject({ routes }) },
};

export function addRouteSearchRoute(app) {
  app.get('/routes', { schema }, async ({ session, query }) => ({
    routes: await app.tasks.searchRoutes(session.monitorId, query.driverCode),
  }));
}
