import assert from 'node:assert/strict';
import { addDays } from '../../domain/calendar.js';
import { assertError, listIds, NOON, TODAY, toInstant } from '../support/apiFixture.js';
import { testContract } from './backends.js';

const buildDayRange = (date) => ({ from: date, to: date });
const hasContacts = ({ qrToken, guardians }) => qrToken !== null || guardians !== null;

testContract("a pull holds only the caller's services, routes and students", async (fixture) => {
  const { caller, district } = fixture;
  const { headers, body } = await caller.getAssignments();
  const versions = body.routes.map((route) => route.version);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-server-time'), NOON);
  assert.deepEqual(body, {
    serverTime: NOON,
    timeZone: 'America/New_York',
    earliestDate: TODAY,
    services: district.services.slice(0, 2).map((service, index) => ({
      ...service,
      routeVersion: versions[index],
      status: 'scheduled',
      startedAt: null,
      endedAt: null,
      currentStopOrder: 0,
      busChecked: false,
    })),
    routes: district.routes.slice(0, 2).map((row, index) => ({ ...row, version: versions[index] })),
    students: district.students.slice(0, 8),
    confirmations: [],
    rejections: [],
  });
});

testContract('a range must be 1 to 31 valid days', async ({ caller }) => {
  const pullRange = (from, to) => caller.getAssignments({ range: { from, to } });
  assert.equal((await pullRange('2026-10-01', '2026-10-31')).status, 200);
  assertError(await pullRange('2026-10-01', '2026-11-01'), 400, 'bad_request');
  assertError(await pullRange('2026-10-02', '2026-10-01'), 400, 'bad_request');
  assertError(await pullRange('2026-02-28', '2026-02-30'), 400, 'bad_request');
});

testContract('the service in progress is listed whatever its date', async ({ caller, pickup }) => {
  await caller.submitOps(pickup.buildStart());
  const { services } = await caller.pullSnapshot(buildDayRange(addDays(TODAY, 3)));
  assert.deepEqual(listIds(services), [pickup.id]);
});

testContract('earliestDate is null for a monitor without services', async (fixture) => {
  const { office, otherService, monitor, otherMonitor, signInMonitor } = fixture;
  await office.reassignService(otherService.id, monitor.id);
  const otherCaller = await signInMonitor(otherMonitor);
  assert.equal((await otherCaller.pullSnapshot()).earliestDate, null);
});

testContract(
  'contacts are sent for services of the last 30 and the next 7 days only',
  async ({ caller, clock }) => {
    const serviceDate = addDays(TODAY, 8);
    const countContactsOn = async (date) => {
      clock.nowMs = Date.parse(toInstant('12:00', date));
      const { students } = await caller.pullSnapshot(buildDayRange(serviceDate));
      return students.filter(hasContacts).length;
    };
    const contactCounts = [];
    for (const dayOffset of [-8, -7, 15, 30, 31]) {
      contactCounts.push(await countContactsOn(addDays(serviceDate, dayOffset)));
    }
    assert.deepEqual(contactCounts, [0, 4, 4, 4, 0]);
  },
  { extraServices: [{ routeIndex: 2, date: addDays(TODAY, 8) }] },
);

testContract(
  'an old service has the contacts of students who still ride with the caller',
  async ({ caller }) => {
    const { students, earliestDate } = await caller.pullSnapshot(buildDayRange('2026-06-01'));
    assert.equal(earliestDate, '2026-06-01');
    assert.equal(students.filter(hasContacts).length, 8);
  },
  { extraServices: [{ date: '2026-06-01' }] },
);

testContract('an unchanged pull gets 304 with the server time', async ({ caller, clock }) => {
  const etag = (await caller.getAssignments()).headers.get('etag');
  clock.nowMs = Date.parse(toInstant('12:05'));
  const { status, headers, body } = await caller.getAssignments({ etag });
  assert.deepEqual([status, body], [304, null]);
  assert.equal(headers.get('etag'), etag);
  assert.equal(headers.get('x-server-time'), toInstant('12:05'));
  assert.equal(headers.get('cache-control'), 'no-store');
});

testContract('every type of op changes the ETag', async ({ caller, pickup, students }) => {
  const confirm = pickup.buildConfirm(students[0]);
  const rejectedConfirm = pickup.buildConfirm(students.at(-1));
  const ops = [
    pickup.buildStart(),
    pickup.buildSetStop(2),
    confirm,
    pickup.buildVoid(confirm),
    rejectedConfirm,
    pickup.buildVoid(rejectedConfirm),
    pickup.buildEnd(),
  ];
  for (const op of ops) {
    const etag = (await caller.getAssignments()).headers.get('etag');
    await caller.submitOps(op);
    assert.equal((await caller.getAssignments({ etag })).status, 200, op.type);
  }
});

testContract(
  'the ETag changes at midnight when a service leaves the contact range',
  async ({ caller, clock }) => {
    const range = buildDayRange(addDays(TODAY, -30));
    clock.nowMs = Date.parse(toInstant('23:59'));
    const etag = (await caller.getAssignments({ range })).headers.get('etag');
    clock.nowMs += 60_000;
    const { status, body } = await caller.getAssignments({ range, etag });
    assert.equal(status, 200);
    assert.deepEqual(body.students.map(hasContacts), [false, false, false, false]);
  },
  { extraServices: [{ routeIndex: 2, date: addDays(TODAY, -30) }] },
);
