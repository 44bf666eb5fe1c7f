import { defineStatement } from './statement.js';

const ROUTE_JSON = `(content || jsonb_build_object('version', version))::text as json`;

const selectCurrentRoutes = defineStatement(
  'select_current_routes',
  `with route as materialized (
     select id, xmin::text as revision, build_route_content(id) as content
     from routes where id = any ($1))
   select id as "routeId", revision as "routeRevision", version, ${ROUTE_JSON}
   from route, hash_route_content(content) as version`,
);

const selectRouteVersions = defineStatement(
  'select_route_versions',
  `select version, ${ROUTE_JSON} from route_versions where version = any ($1)`,
);

/** Returns `{ routeId, routeRevision, version, json }` for each route as it is now. */
export async function listCurrentRoutes(client, routeIds) {
  return routeIds.length === 0 ? [] : selectCurrentRoutes(client, [routeIds]);
}

/** Returns `{ version, json }` for each immutable route version. */
export async function listRouteVersions(client, versions) {
  return versions.length === 0 ? [] : selectRouteVersions(client, [versions]);
}
