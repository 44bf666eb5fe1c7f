import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '../support/apiFixture.js';
import { createOfficeFixture } from './officeFixture.js';

/** Asserts that exactly one row has `studentId` and `route`, and that it has the `expected` cells. */
function assertRow(rows, studentId, expected, route = 'Harbor AM') {
  const matchingRows = rows.filter((row) => row.student_id === studentId && row.route === route);
  assert.deepEqual(matchingRows, [{ ...matchingRows[0], ...expected }]);
}

test('has one row for each expected student of each service', async (t) => {
  const { readReport } = await createOfficeFixture(t, { studentCount: 2 });
  const rows = (await readReport()).map((row) => `${row.route} ${row.student_id} ${row.state}`);
  assert.deepEqual(rows, [
    'Harbor AM 00001 not recorded',
    'Harbor AM 00002 not recorded',
    'Harbor PM 00001 not recorded',
    'Harbor PM 00002 not recorded',
    'Summit AM 00003 not recorded',
    'Summit AM 00004 not recorded',
    'Summit AM 00005 not recorded',
    'Summit AM 00006 not recorded',
  ]);
});

test("gives a record and its service with times in the company's zone", async (t) => {
  const { caller, pickup, students, readReport } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[3]), pickup.buildEnd());
  assertRow(await readReport(), students[3].id, {
    date: TODAY,
    type: 'pickup',
    student_name: 'Dev Dunne',
    assigned_stop: 'Canal Bridge',
    state: 'boarded',
    recorded_at: `${TODAY} 07:10`,
    recorded_stop: 'Birch Lane',
    method: 'scan',
    recorded_by: 'Marta Reyes',
    service_status: 'completed',
    started_at: `${TODAY} 07:00`,
    ended_at: `${TODAY} 08:00`,
    bus_checked: 'yes',
    vehicle: 'Bus 14',
    monitor: 'Marta Reyes',
    monitor_last_sync: `${TODAY} 12:00`,
  });
});

test('shows that a bus was not walked', async (t) => {
  const { caller, pickup, students, readReport } = await createOfficeFixture(t);
  const end = { ...pickup.buildEnd(), payload: { serviceId: pickup.id, busChecked: false } };
  await caller.submitOps(pickup.buildStart(), end);
  assertRow(await readReport(), students[0].id, { bus_checked: 'no' });
});

test('shows a rejected record with its reason', async (t) => {
  const { caller, pickup, students, readReport } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildConfirm(students[0]));
  assertRow(await readReport(), students[0].id, {
    state: 'not accepted',
    recorded_as: 'boarded',
    rejection_reason: 'service_not_started',
  });
});

test('shows a rejected record beside an accepted one', async (t) => {
  const { caller, pickup, students, readReport } = await createOfficeFixture(t);
  const absence = pickup.buildConfirm(students[0], '07:10', { kind: 'absent' });
  const lateScan = pickup.buildConfirm(students[0], '08:05');
  await caller.submitOps(pickup.buildStart(), absence, pickup.buildEnd('08:00'), lateScan);
  const [row] = await readReport();
  assert.equal(row.state, 'absent');
  assert.match(row.other_records, /^boarded .* 08:05.*NOT ACCEPTED because the service had ended$/);
});

test('shows an undone record as not recorded', async (t) => {
  const { caller, pickup, students, readReport } = await createOfficeFixture(t);
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(pickup.buildStart(), confirm, pickup.buildVoid(confirm));
  const [row] = await readReport();
  assert.equal(row.state, 'not recorded');
  assert.match(row.other_records, /^boarded .*UNDONE$/);
});

const MALFORMED_RECORDS = [
  ['names an unknown student', { studentId: 'ghost' }, 'ghost', 'Harbor AM'],
  ['names no student', { studentId: undefined }, '', 'Harbor AM'],
  ['has no kind, method or stop', { kind: 1, method: 2, stopId: 3 }, '00001', 'Harbor AM'],
  ['names an unknown service', { serviceId: 'gone' }, '00001', '(unknown service)'],
  ['names no service', { serviceId: undefined }, '00001', '(unknown service)'],
];

for (const [description, fields, studentId, route] of MALFORMED_RECORDS) {
  test(`includes a rejected record that ${description}`, async (t) => {
    const { caller, pickup, students, readReport } = await createOfficeFixture(t);
    await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0], '07:10', fields));
    const expected = { state: 'not accepted', recorded_at: `${TODAY} 07:10` };
    assertRow(await readReport(), studentId, expected, route);
  });
}

test('later edits of a route do not change the rows of its completed service', async (t) => {
  const { pool, caller, pickup, students, readReport } = await createOfficeFixture(t);
  const readCompletedRows = async () =>
    (await readReport()).filter((row) => row.service_status === 'completed');
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0]), pickup.buildEnd());
  const expected = await readCompletedRows();
  await pool.query(`delete from route_students; update stops set name = 'Renamed'`);
  assert.equal(expected.length, 8);
  assert.deepEqual(await readCompletedRows(), expected);
});

test('lists a service that has no students', async (t) => {
  const { pool, readReport } = await createOfficeFixture(t);
  await pool.query('delete from route_students');
  assertRow(await readReport(), '', { state: '', service_status: 'scheduled' });
});

const CELLS_BY_NAME = [
  ['a formula', '=1+1', "'=1+1"],
  ['a function call', '@SUM(A1)', "'@SUM(A1)"],
  ['quotes and a comma', 'Ana "Nita", Jr.', 'Ana "Nita", Jr.'],
  ['an escape sequence', 'Ana\x1b[2J', 'Ana\\u001b[2J'],
];

for (const [description, name, expectedCell] of CELLS_BY_NAME) {
  test(`a name with ${description} stays text`, async (t) => {
    const { pool, readReport } = await createOfficeFixture(t);
    await pool.query('update students set full_name = $1', [name]);
    assertRow(await readReport(), '00001', { student_name: expectedCell });
  });
}

test('--bom starts the report with a byte-order mark', async (t) => {
  const { expectSuccess } = await createOfficeFixture(t);
  assert.match(await expectSuccess('report', '--date', TODAY, '--bom'), /^\ufeffdate,[^\ufeff]+$/);
});
