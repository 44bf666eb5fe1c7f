import assert from 'node:assert/strict';
import { TODAY, toInstant } from '../support/apiFixture.js';
import { buildDistrict } from '../support/district.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { createManualClock, flushPromises } from '../support/phone/manualClock.js';
import { createTestPhone } from '../support/phone/testPhone.js';
import { createInterceptedNetwork } from './interceptedNetwork.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const OP_KEYS = /\/op\//;
export const SNAPSHOT_KEYS = /\/snapshot\//;

/** Awaits `pendingResult`, then the sync that it started. */
export async function awaitWithSync(pendingResult) {
  const result = await pendingResult;
  await flushPromises();
  return result;
}

/** Starts a signed-out phone. Its helpers act on the pickup service and wait for the sync. */
async function startPhone({ backend, clock, district, pickupId }, options) {
  const network = createInterceptedNetwork(backend, clock);
  const phone = createTestPhone({ backend: network, clock: clock.forkClock(), ...options });
  const events = [];

  const getState = () => phone.account.getState();
  const getService = (serviceId = pickupId) =>
    getState().services.find(({ id }) => id === serviceId);
  const getEntry = (student) =>
    getService().roster.find(({ studentId }) => studentId === student.id);

  async function restartApp() {
    const loading = phone.restartApp();
    phone.client.subscribeToEvents((event) => events.push(event));
    await awaitWithSync(loading);
  }

  /** Records `opCount` confirm ops, alternating each rider between confirmed and absent. */
  async function recordManyOps(opCount, serviceId = pickupId) {
    const { roster } = getService(serviceId);
    const ops = [];
    for (let index = 0; index < opCount; index += 1) {
      const isAbsent = Math.floor(index / roster.length) % 2 === 1;
      const action = isAbsent ? phone.account.markAbsent : phone.account.confirmStudent;
      const { outcome, op } = await action(serviceId, roster[index % roster.length].studentId);
      assert.equal(outcome, 'recorded');
      ops.push(op);
    }
    await flushPromises();
    return ops;
  }

  await restartApp();
  return {
    phone,
    network,
    events,
    getState,
    getService,
    getEntry,
    restartApp,
    recordManyOps,
    signIn: ({ username, password } = district.monitors[0]) =>
      awaitWithSync(phone.client.signIn({ login: username, password })),
    signOut: (signOutOptions) => awaitWithSync(phone.client.signOut(signOutOptions)),
    forceSync: () => awaitWithSync(phone.account.forceSync()),
    startService: (serviceId = pickupId) => awaitWithSync(phone.account.startService(serviceId)),
    scanCard: (student) => awaitWithSync(phone.account.scanCode(pickupId, student.qrToken)),
    markAbsent: (student) => awaitWithSync(phone.account.markAbsent(pickupId, student.id)),
    undoRecord: (recordId) => awaitWithSync(phone.account.undoConfirmation(pickupId, recordId)),
    moveStop: (stopOffset) => awaitWithSync(phone.account.moveStop(pickupId, stopOffset)),
    endService: (serviceId = pickupId) =>
      awaitWithSync(phone.account.endService(serviceId, { busChecked: true })),
  };
}

/** Creates a fake server whose `clock` stands at 07:00 on TODAY, and a signed-out phone. */
export async function createSignedOutFixture(districtOptions) {
  const clock = createManualClock(Date.parse(toInstant('07:00')));
  const district = buildDistrict({ today: TODAY, ...districtOptions });
  const backend = createFakeBackend({ district, now: clock.now });
  const [pickupId, dropoffId, , ...extraServiceIds] = district.services.map(({ id }) => id);
  const world = { backend, clock, district, pickupId };
  return {
    ...world,
    ...(await startPhone(world)),
    dropoffId,
    extraServiceIds,
    office: backend.office,
    students: district.students,
    monitor: district.monitors[0],
    otherMonitor: district.monitors[1],
    startSecondPhone: (options) => startPhone(world, { deviceId: 'device-2', ...options }),
  };
}

export async function createSignedInFixture(districtOptions) {
  const fixture = await createSignedOutFixture(districtOptions);
  await fixture.signIn();
  fixture.network.takeRequests();
  return fixture;
}

/** Creates a fixture whose pickup service is in progress and whose op log is empty. */
export async function createRunningFixture(districtOptions) {
  const fixture = await createSignedInFixture(districtOptions);
  await fixture.startService();
  await fixture.forceSync();
  fixture.network.takeRequests();
  return fixture;
}

/** Creates a running fixture that is offline, with `opCount` unsent confirms in `unsentOps`. */
export async function createOfflineFixture(opCount) {
  const fixture = await createRunningFixture();
  fixture.phone.disconnectNetwork();
  return { ...fixture, unsentOps: await fixture.recordManyOps(opCount) };
}
