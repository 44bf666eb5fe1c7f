/** Returns the first stop's `HH:mm` time, or null for a route without stops. */
export function getScheduledStart(route) {
  return route.stops[0]?.scheduledTime ?? null;
}

/** Compares by UTF-16 code unit. `localeCompare` makes a native call for each pair on Android. */
export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders services (`{ date, route }`) by date, then by scheduled start. */
export function compareServices(left, right) {
  return (
    compareText(left.date, right.date) ||
    compareText(getScheduledStart(left.route) ?? '', getScheduledStart(right.route) ?? '')
  );
}
