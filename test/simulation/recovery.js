import assert from 'node:assert/strict';

// A request in flight can take 15 s to time out, and the longest backoff is 5 min.
const BACKOFF_TIMEOUT_MS = 6 * 60_000;
const SIGN_IN_TIMEOUT_MS = 15_000;
const NEXT_PULL_TIMEOUT_MS = 70_000;

/** Tests whether the app needs to be started, because it was killed or could not load. */
export function isAppDown({ device }) {
  return !device.client || device.client.getState().phase === 'load_failed';
}

function assertQueueEmpty({ device }) {
  assert.ok(device.account, `${device.deviceId} cannot sign in`);
  const { unsentCount, failureCode } = device.account.getState();
  assert.equal(unsentCount, 0, `${device.deviceId} still has ${unsentCount} unsent ops`);
  assert.equal(failureCode, null, `${device.deviceId} still fails with ${failureCode}`);
}

async function signInOwners({ clock, district }, phone) {
  const { device } = phone;
  async function signIn(monitor) {
    phone.signIn(monitor);
    await clock.advanceTime(SIGN_IN_TIMEOUT_MS);
  }

  if (!device.account || device.account.getState().isSessionExpired) {
    await signIn(phone.getMonitor());
  }
  assertQueueEmpty(phone);
  if (device.client.getState().heldOpCount === 0) return;

  await signIn(district.monitors.find((monitor) => monitor !== phone.getMonitor()));
  assertQueueEmpty(phone);
  assert.equal(device.client.getState().heldOpCount, 0, `${device.deviceId} still holds ops`);
}

/**
 * Stops all faults and checks that the queues empty. A phone that is running and signed in gets no
 * trigger, not even a reconnect event: its own timers must do the work.
 */
export async function recoverFromFaults(world) {
  for (const phone of world.phones) {
    phone.network.clearFaults();
    phone.device.writeFaults.clearFaults();
    phone.device.keychain.isLocked = false;
    phone.device.connectNetwork({ isReported: false });
  }
  await world.clock.advanceTime(SIGN_IN_TIMEOUT_MS);
  for (const phone of world.phones.filter(isAppDown)) phone.restartApp();
  await world.clock.advanceTime(BACKOFF_TIMEOUT_MS);
  for (const phone of world.phones) await signInOwners(world, phone);
  await world.clock.advanceTime(NEXT_PULL_TIMEOUT_MS);
}
