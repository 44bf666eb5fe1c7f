import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getCacheRange } from '../../domain/calendar.js';
import { getPresentKind } from '../../domain/opVerdict.js';
import { createCaller, postLogin } from './apiCaller.js';
import { buildDistrict } from './district.js';

export const TODAY = '2026-10-14';
export const TIME_ZONE = 'America/New_York';
export const DAY_MS = 86_400_000;

/** Returns the instant of the local `HH:mm` time on a `date` in daylight saving time. */
export function toInstant(time, date = TODAY) {
  return new Date(`${date}T${time}:00-04:00`).toISOString();
}

/** The initial time of a fixture's clock. */
export const NOON = toInstant('12:00');

export function assertError(reply, expectedStatus, expectedCode) {
  assert.deepEqual([reply.status, reply.body.error], [expectedStatus, expectedCode]);
  assert.deepEqual(Object.keys(reply.body), ['error', 'message']);
  assert.equal(reply.headers.get('cache-control'), 'no-store');
}

export function listIds(rows) {
  return rows.map((row) => row.id);
}

/** Creates builders of well-formed ops for `service`. Each takes a local `HH:mm` time. */
export function createOpBuilder(district, service) {
  const route = district.routes.find(({ id }) => id === service.routeId);
  const buildOp = (type, time, fields) => ({
    id: randomUUID(),
    type,
    createdAt: toInstant(time),
    payload: { serviceId: service.id, ...fields },
  });
  return {
    id: service.id,
    route,
    buildStart: (time = '07:00') => buildOp('start_service', time),
    buildSetStop: (stopOrder, time = '07:05') => buildOp('set_stop', time, { stopOrder }),
    buildConfirm: (student, time = '07:10', fields = {}) =>
      buildOp('confirm', time, {
        studentId: student.id,
        stopId: route.stops[0].id,
        kind: getPresentKind(route.type),
        method: 'scan',
        ...fields,
      }),
    buildVoid: (confirm, time = '07:20') => buildOp('void', time, { confirmationId: confirm.id }),
    buildEnd: (time = '08:00') => buildOp('end_service', time, { busChecked: true }),
  };
}

/**
 * Starts a backend that closes with `testContext`, on a clock that stands at NOON until a test sets
 * `clock.nowMs`. `caller` is the first monitor, signed in. `pickup`, `dropoff` and `otherService`
 * (the second monitor's) build ops for today's services.
 */
export async function createApiFixture(testContext, createBackend, options = {}) {
  const { logger, ...districtOptions } = options;
  const district = buildDistrict({ today: TODAY, ...districtOptions });
  const clock = { nowMs: Date.parse(NOON) };
  const now = () => clock.nowMs;
  const backend = await createBackend({ district, now, timeZone: TIME_ZONE, logger });
  testContext.after(() => backend.close());

  async function signInMonitor({ username, password }, deviceId) {
    const { body } = await postLogin(backend, username, password, deviceId);
    return createCaller(backend, body.token, getCacheRange(TODAY));
  }

  const [monitor, otherMonitor] = district.monitors;
  const [pickup, dropoff, otherService, ...extraServices] = district.services.map((service) =>
    createOpBuilder(district, service),
  );
  return {
    backend,
    office: backend.office,
    clock,
    district,
    students: district.students,
    monitor,
    otherMonitor,
    pickup,
    dropoff,
    otherService,
    extraServices,
    signInMonitor,
    caller: await signInMonitor(monitor),
  };
}
