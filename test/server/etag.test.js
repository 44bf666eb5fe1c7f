import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerFixture } from './fixtures.js';

const OWN_ROUTE = `(select id from routes where name = 'Harbor PM')`;
const ENDED_ROUTE = `(select id from routes where name = 'Harbor AM')`;
const OTHER_ROUTE = `(select id from routes where name = 'Summit AM')`;

// Applied in order. Students 00001 to 00008 ride with the caller, and 00001 has a confirmation.
const RELEVANT_EDITS = [
  `update services set vehicle_label = 'Bus 99' where route_id = ${OWN_ROUTE}`,
  `insert into services (route_id, monitor_id, date)
   select route_id, monitor_id, '2025-01-06' from services where route_id = ${OWN_ROUTE}`,
  `update routes set school_name = 'Elm School' where id = ${OWN_ROUTE}`,
  `update drivers set code = 'AB13' where code = 'AB12'`,
  `update stops set name = 'New Lane' where route_id = ${OWN_ROUTE} and stop_order = 1`,
  `insert into stops (route_id, stop_order, name, lat, lng, scheduled_time)
   values (${OWN_ROUTE}, 9, 'Last Road', 42, -71, '16:00')`,
  `delete from stops where stop_order = 9`,
  `update students set grade = '8' where id = '00002'`,
  `update students set active = false where id = '00003'`,
  `update guardians set phone = '+16175550199' where student_id = '00002'`,
  `delete from guardians where student_id = '00002'`,
  `insert into guardians (student_id, name, phone) values ('00002', 'Sam Lee', '+16175550198')`,
  `update guardians set student_id = '00012' where student_id = '00002'`,
  `update route_students set stop_id = stops.id from stops
   where stops.route_id = route_students.route_id and stop_order = 4 and student_id = '00002'`,
  `delete from route_students where student_id = '00001'`,
  `update students set full_name = 'Former Rider' where id = '00001'`,
  `update confirmations set method = 'manual'`,
  `update confirmations set student_id = '00011'`,
  `update guardians set name = 'Pat Kerr' where student_id = '00011'`,
  `delete from confirmations`,
  `update op_ledger set reason = 'invalid' where reason is not null`,
  `delete from op_ledger`,
  `truncate guardians`,
  `delete from services where route_id = ${ENDED_ROUTE}`,
];

const UNRELATED_EDITS = [
  `update routes set school_name = 'Elm School' where id = ${OTHER_ROUTE}`,
  `update stops set name = 'New Lane' where route_id = ${ENDED_ROUTE}`,
  `update services set status = 'cancelled' where route_id = ${OTHER_ROUTE}`,
  `update students set grade = '8', active = false where id = '00012'`,
  `delete from guardians where student_id = '00011'`,
  `update drivers set full_name = 'Kim Voss'`,
  `update students set grade = grade`,
];

async function assertStatusAfterEachEdit(testContext, statements, expectedStatus) {
  const { backend, caller, pickup, dropoff, students } = await createServerFixture(testContext);
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(pickup.buildStart(), confirm, pickup.buildEnd(), dropoff.buildEnd());
  for (const statement of statements) {
    const etag = (await caller.getAssignments()).headers.get('etag');
    const { rowCount } = await backend.pool.query(statement);
    assert.notEqual(rowCount, 0, statement);
    assert.equal((await caller.getAssignments({ etag })).status, expectedStatus, statement);
  }
}

test('a console edit to anything in the reply changes the ETag', (t) =>
  assertStatusAfterEachEdit(t, RELEVANT_EDITS, 200));

test('a console edit that leaves the reply equal keeps the ETag', (t) =>
  assertStatusAfterEachEdit(t, UNRELATED_EDITS, 304));

test('an unchanged pull reads neither confirmations nor guardians', async (t) => {
  const { backend, caller } = await createServerFixture(t);
  const etag = (await caller.getAssignments()).headers.get('etag');
  await backend.pool.query('drop table confirmations, guardians');
  assert.equal((await caller.getAssignments({ etag })).status, 304);
});

test('If-None-Match may list several tags', async (t) => {
  const { caller } = await createServerFixture(t);
  const etag = (await caller.getAssignments()).headers.get('etag');
  assert.equal((await caller.getAssignments({ etag: `"other", ${etag}` })).status, 304);
});
