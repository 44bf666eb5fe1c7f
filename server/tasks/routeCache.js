import { LRUCache } from 'lru-cache';
import { listCurrentRoutes, listRouteVersions } from '../sql/routeContents.js';

const MAX_CACHED_CHARACTERS = 40_000_000;

// An edit changes the route's revision and thereby its key, so no entry is ever invalidated.
function getCacheKey({ routeVersion, routeId, routeRevision }) {
  return routeVersion ?? `${routeId}:${routeRevision}`;
}

async function readRouteRows(client, services) {
  const versions = services.map((service) => service.routeVersion).filter(Boolean);
  const routeIds = services
    .filter((service) => !service.routeVersion)
    .map((service) => service.routeId);
  return [
    ...(await listRouteVersions(client, versions)),
    ...(await listCurrentRoutes(client, routeIds)),
  ];
}

/** Creates the process's cache of routes. It stores JSON text, which is smaller than objects. */
export function createRouteCache() {
  const jsonByKey = new LRUCache({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (json) => json.length,
  });

  /** Returns the route of each service row, in order and in the shape that the API returns. */
  async function loadRoutes(client, services) {
    // Not keyed by revision: under read committed, a route may be edited between two statements.
    const routesByVersionOrId = new Map();
    const getVersionOrId = ({ routeVersion, routeId }) => routeVersion ?? routeId;

    const uncachedServices = [];
    for (const service of services) {
      if (routesByVersionOrId.has(getVersionOrId(service))) continue;
      const json = jsonByKey.get(getCacheKey(service));
      if (json) routesByVersionOrId.set(getVersionOrId(service), JSON.parse(json));
      else uncachedServices.push(service);
    }
    for (const row of await readRouteRows(client, uncachedServices)) {
      jsonByKey.set(getCacheKey(row), row.json);
      routesByVersionOrId.set(getVersionOrId(row), JSON.parse(row.json));
    }
    return services.map((service) => routesByVersionOrId.get(getVersionOrId(service)));
  }

  return { loadRoutes };
}
