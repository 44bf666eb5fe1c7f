// About 100 m, so that a single stop still has an area to fit.
const MIN_MARGIN_DEGREES = 0.001;

/** Returns `{ north, east, south, west }` around one or more `{ lat, lng }` positions. */
export function computeBounds(positions) {
  const latitudes = positions.map((position) => position.lat);
  const longitudes = positions.map((position) => position.lng);
  return {
    north: Math.max(...latitudes) + MIN_MARGIN_DEGREES,
    east: Math.max(...longitudes) + MIN_MARGIN_DEGREES,
    south: Math.min(...latitudes) - MIN_MARGIN_DEGREES,
    west: Math.min(...longitudes) - MIN_MARGIN_DEGREES,
  };
}

/** Returns a function from `{ lat, lng }` to `{ x, y }` that fits `bounds` to scale, north up. */
export function createMapProjection({ north, east, south, west }, { width, height, padding }) {
  const centerLat = (north + south) / 2;
  const centerLng = (east + west) / 2;
  // A degree of longitude shrinks with the cosine of the latitude.
  const longitudeRatio = Math.cos((centerLat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    (width - 2 * padding) / ((east - west) * longitudeRatio),
    (height - 2 * padding) / (north - south),
  );
  return ({ lat, lng }) => ({
    x: width / 2 + (lng - centerLng) * longitudeRatio * pointsPerDegree,
    y: height / 2 - (lat - centerLat) * pointsPerDegree,
  });
}
