import { LRUCache } from 'lru-cache';
import { indexRoute } from '../../domain/serviceState.js';
import { listCurrentRoutes, listRouteVersions } from '../sql/routeContents.js';

const MAX_CACHED_REVISIONS = 30_000;
const MAX_CACHED_BYTES = 40_000_000;
const MAX_INDEXED_STOPS = 40_000;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

// An edit changes the route's revision and thereby its key, so no entry is ever invalidated.
function getRevisionKey({ routeId, routeRevision }) {
  return `${routeId}:${routeRevision}`;
}

// An ended service refers to a version; any other refers to its route as it is now.
function getRouteReference({ routeVersion, routeId }) {
  return routeVersion ?? routeId;
}

export function createRouteCache() {
  const versionsByRevisionKey = new LRUCache({ max: MAX_CACHED_REVISIONS });
  // JSON bytes live outside V8's heap, which grows to several times the size of its live objects.
  const bytesByVersion = new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (bytes) => bytes.length,
  });

  // Only the routes that ops name, which are those of the services in progress.
  const indexesByVersion = new LRUCache({
    maxSize: MAX_INDEXED_STOPS,
    sizeCalculation: ({ stops }) => stops.length + 1,
  });

  function findVersion(service) {
    return service.routeVersion ?? versionsByRevisionKey.get(getRevisionKey(service));
  }

  function findCachedRoute(service) {
    const bytes = bytesByVersion.get(findVersion(service));
    return bytes && JSON.parse(decoder.decode(bytes));
  }

  function cacheRoute({ version, json }) {
    bytesByVersion.set(version, encoder.encode(json));
    return JSON.parse(json);
  }

  /** Returns the route of each service row, in order and in the shape that the API returns. */
  async function loadRoutes(client, services) {
    const routesByReference = new Map();
    const uncachedVersions = [];
    const uncachedRouteIds = [];
    for (const service of services) {
      const reference = getRouteReference(service);
      if (routesByReference.has(reference)) continue;
      const route = findCachedRoute(service);
      routesByReference.set(reference, route);
      if (route) continue;
      if (service.routeVersion) uncachedVersions.push(service.routeVersion);
      else uncachedRouteIds.push(service.routeId);
    }

    for (const row of await listRouteVersions(client, uncachedVersions)) {
      routesByReference.set(row.version, cacheRoute(row));
    }
    for (const row of await listCurrentRoutes(client, uncachedRouteIds)) {
      // The row's revision may be newer than the service's if the route was edited in between.
      versionsByRevisionKey.set(getRevisionKey(row), row.version);
      routesByReference.set(row.routeId, cacheRoute(row));
    }
    return services.map((service) => routesByReference.get(getRouteReference(service)));
  }

  /** Returns the result of `indexRoute` for each service row, by service id. */
  async function loadRouteIndexes(client, services) {
    const indexesByServiceId = new Map(
      services.map((service) => [service.id, indexesByVersion.get(findVersion(service))]),
    );
    const unindexedServices = services.filter(({ id }) => !indexesByServiceId.get(id));
    const routes = await loadRoutes(client, unindexedServices);
    routes.forEach((route, index) => {
      const routeIndex = indexRoute(route);
      indexesByVersion.set(route.version, routeIndex);
      indexesByServiceId.set(unindexedServices[index].id, routeIndex);
    });
    return indexesByServiceId;
  }

  return { loadRoutes, loadRouteIndexes };
}
