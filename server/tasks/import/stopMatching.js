import { normalizeName } from '../../../domain/nameSearch.js';
import { groupRows } from './rowGroups.js';

const METERS_PER_DEGREE = 111_320;

// Rounding coordinates to four decimals moves a stop by up to 8 m.
const SAME_POSITION_METERS = 8;

function getDistanceMeters(first, second) {
  const longitudeScale = Math.cos((first.lat * Math.PI) / 180);
  const degrees = Math.hypot(first.lat - second.lat, (first.lng - second.lng) * longitudeScale);
  return degrees * METERS_PER_DEGREE;
}

/** Lists every pair of two ordered lists, nearest first; the nearer order breaks a tie. */
function listPairs(storedStops, fileStops) {
  // An inserted stop shifts every later stop_order, so lists of equal length pair by index.
  const isSameLength = storedStops.length === fileStops.length;
  const pairs = fileStops.flatMap((fileStop, fileIndex) =>
    storedStops.map((storedStop, storedIndex) => ({
      fileStop,
      storedStop,
      distance: getDistanceMeters(storedStop, fileStop),
      orderDifference: Math.abs(
        isSameLength ? storedIndex - fileIndex : storedStop.stop_order - fileStop.stop_order,
      ),
    })),
  );
  return pairs.sort(
    (first, second) =>
      first.distance - second.distance || first.orderDifference - second.orderDifference,
  );
}

/**
 * Pairs the stops of one route in a file with its stored stops, so that riders follow their stop.
 * A stop is `{ name, lat, lng, stop_order }`, and both lists are sorted by `stop_order`.
 *
 * @returns `{ storedStopsByFileStop, removedStops }`. A file stop that is not in the Map is new.
 */
export function matchStops(storedStops, fileStops) {
  const storedStopsByFileStop = new Map();
  const unmatchedStops = new Set(storedStops);

  function acceptPairs(pairs) {
    for (const { fileStop, storedStop } of pairs) {
      if (storedStopsByFileStop.has(fileStop) || !unmatchedStops.has(storedStop)) continue;
      storedStopsByFileStop.set(fileStop, storedStop);
      unmatchedStops.delete(storedStop);
    }
  }

  const getStopKey = (stop) => normalizeName(stop.name);
  const storedStopsByName = groupRows(storedStops, getStopKey);
  for (const [name, namedStops] of groupRows(fileStops, getStopKey)) {
    acceptPairs(listPairs(storedStopsByName.get(name) ?? [], namedStops));
  }

  const newStops = fileStops.filter((stop) => !storedStopsByFileStop.has(stop));
  const renames = listPairs([...unmatchedStops], newStops);
  acceptPairs(renames.filter(({ distance }) => distance <= SAME_POSITION_METERS));

  return { storedStopsByFileStop, removedStops: [...unmatchedStops] };
}
