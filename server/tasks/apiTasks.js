import { pingDatabase } from '../sql/availability.js';
import { upsertDeletionRequest } from '../sql/deletionRequests.js';
import { createAssignmentTasks } from './assignments.js';
import { createLoginTasks } from './login.js';
import { createOpTasks } from './ops.js';
import { createRouteCache } from './routeCache.js';
import { createRouteSearchTasks } from './routeSearch.js';
import { createSessionTasks } from './sessions.js';

/** Creates every function that the HTTP routes call, with this process's queues and caches. */
export function createApiTasks({ pool, timeZone, now }) {
  const dependencies = { pool, timeZone, now, routeCache: createRouteCache() };
  return {
    ...createLoginTasks(dependencies),
    ...createSessionTasks(dependencies),
    ...createAssignmentTasks(dependencies),
    ...createOpTasks(dependencies),
    ...createRouteSearchTasks(dependencies),
    requestDeletion: (monitorId) => upsertDeletionRequest(pool, monitorId, now()),
    checkHealth: () => pingDatabase(pool),
    getServerTime: () => new Date(now()).toISOString(),
  };
}
