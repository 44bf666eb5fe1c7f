import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBounds, createMapProjection } from '../../utils/mapGeometry.js';

function projectPositions(positions) {
  const toPoint = createMapProjection(computeBounds(positions), {
    width: 300,
    height: 200,
    padding: 20,
  });
  return positions.map(toPoint).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

test('equal distances north and east are equally long on the map', () => {
  // At 60 degrees north, a degree of longitude is half as long as a degree of latitude.
  const southWest = { lat: 59.5, lng: 10 };
  const northEast = { lat: 60.5, lng: 12 };
  assert.deepEqual(projectPositions([southWest, northEast]), [
    [70, 180],
    [230, 20],
  ]);
});

test('a single stop is drawn in the centre', () => {
  assert.deepEqual(projectPositions([{ lat: 42.3, lng: -71.1 }]), [[150, 100]]);
});
