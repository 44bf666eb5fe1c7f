import assert from 'node:assert/strict';
import { addDays } from '../../domain/calendar.js';
import { listIds, TODAY } from '../support/apiFixture.js';
import { testContract } from './backends.js';

const PICKUP_TOMORROW = { extraServices: [{ date: addDays(TODAY, 1) }] };

async function pullServiceRoute(caller, service) {
  const { services, routes } = await caller.pullSnapshot();
  const { routeVersion } = services.find(({ id }) => id === service.id);
  return routes.find(({ version }) => version === routeVersion);
}

testContract('a confirm needs an active rider of the route as it is now', async (fixture) => {
  const { caller, office, pickup, students } = fixture;
  await caller.submitOps(pickup.buildStart());
  await office.removeRider(pickup.route.id, students[0].id);
  await office.setStudentActive(students[1].id, false);
  const confirms = [students[0], students[1], students.at(-1), { id: 'unknown' }].map((student) =>
    pickup.buildConfirm(student),
  );
  assert.deepEqual(await caller.submitOps(...confirms), Array(4).fill('student_not_on_service'));
});

testContract('a rider added during a service can be confirmed', async (fixture) => {
  const { caller, office, pickup, students } = fixture;
  await caller.submitOps(pickup.buildStart());
  await office.addRider(pickup.route.id, students.at(-1).id, pickup.route.stops[0].id);
  assert.deepEqual(await caller.submitOps(pickup.buildConfirm(students.at(-1))), ['accepted']);
});

testContract('a confirm at a removed stop is accepted without a stop name', async (fixture) => {
  const { caller, office, pickup, students } = fixture;
  await office.removeStop(pickup.route.id, pickup.route.stops[0].id);
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[3]));
  const [{ stopId, stopName }] = (await caller.pullSnapshot()).confirmations;
  assert.deepEqual([stopId, stopName], [pickup.route.stops[0].id, null]);
});

testContract('a deactivated student stays listed only with a confirmation', async (fixture) => {
  const { caller, office, pickup, students } = fixture;
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[1]));
  await office.setStudentActive(students[0].id, false);
  await office.setStudentActive(students[1].id, false);
  assert.deepEqual(listIds((await caller.pullSnapshot()).students), listIds(students.slice(1, 8)));
});

testContract(
  'an ended and a scheduled service share the version of an unchanged route',
  async ({ caller, pickup }) => {
    await caller.submitOps(pickup.buildStart(), pickup.buildEnd());
    const { services, routes } = await caller.pullSnapshot();
    assert.deepEqual([services.length, routes.length], [3, 2]);
  },
  PICKUP_TOMORROW,
);

testContract(
  'a route edit changes scheduled services but not ended ones',
  async ({ caller, office, pickup, extraServices }) => {
    await caller.submitOps(pickup.buildStart(), pickup.buildEnd());
    const expectedRoute = await pullServiceRoute(caller, pickup);
    await office.removeStop(pickup.route.id, pickup.route.stops[1].id);
    assert.deepEqual(await pullServiceRoute(caller, pickup), expectedRoute);
    const { stops } = await pullServiceRoute(caller, extraServices[0]);
    assert.deepEqual(
      stops.map((stop) => stop.order),
      [1, 2, 3],
    );
  },
  PICKUP_TOMORROW,
);

testContract('a reassigned service accepts ops from its new monitor only', async (fixture) => {
  const { caller, office, pickup, students, otherMonitor, signInMonitor } = fixture;
  await caller.submitOps(pickup.buildStart());
  await office.reassignService(pickup.id, otherMonitor.id);
  const substitute = await signInMonitor(otherMonitor);
  assert.deepEqual(await caller.submitOps(pickup.buildConfirm(students[0])), ['not_assigned']);
  assert.deepEqual(await substitute.submitOps(pickup.buildConfirm(students[0])), ['accepted']);
});

testContract('an added service and a reissued card reach the next pull', async (fixture) => {
  const { caller, office, pickup, monitor, students } = fixture;
  const etag = (await caller.getAssignments()).headers.get('etag');
  const service = await office.addService({
    routeId: pickup.route.id,
    monitorId: monitor.id,
    date: addDays(TODAY, 1),
  });
  await office.setQrToken(students[0].id, 'reissued-qr-token');
  const { body } = await caller.getAssignments({ etag });
  assert.equal(body.services.at(-1).id, service.id);
  assert.equal(body.students[0].qrToken, 'reissued-qr-token');
});
