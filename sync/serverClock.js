/** Creates a clock that follows the device's, corrected by the last time that the server sent. */
export function createServerClock(deviceClock, initialOffsetMs) {
  let offsetMs = initialOffsetMs;
  return {
    getNowMs: () => Math.round(deviceClock.now() + offsetMs),
    getOffsetMs: () => offsetMs,
    setServerTime(serverTime) {
      offsetMs = Date.parse(serverTime) - deviceClock.now();
    },
  };
}
