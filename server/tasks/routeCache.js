import { LRUCache } from 'lru-cache';
import { listCurrentRoutes, listRouteVersions } from '../sql/routeContents.js';

const MAX_CACHED_REVISIONS = 30_000;
const MAX_CACHED_BYTES = 40_000_000;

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

  function findCachedRoute(service) {
    const version = service.routeVersion ?? versionsByRevisionKey.get(getRevisionKey(service));
    const bytes = bytesByVersion.get(version);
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

  return { loadRoutes };
}
