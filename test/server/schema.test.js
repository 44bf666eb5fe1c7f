import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBoardingBatch, createServerFixture } from './fixtures.js';

const FOREIGN_KEY_VIOLATION = { code: '23503' };

async function createBoardedFixture(testContext) {
  const fixture = await createServerFixture(testContext);
  await fixture.caller.submitOps(...buildBoardingBatch(fixture));
  return { ...fixture, pool: fixture.backend.pool };
}

test('the database refuses a second active confirmation of a student', async (t) => {
  const { pool } = await createBoardedFixture(t);
  await assert.rejects(pool.query(`update confirmations set student_id = '00001'`), {
    constraint: 'one_active_confirmation_per_student',
  });
});

test("the database refuses a monitor's second service in progress", async (t) => {
  const { pool } = await createBoardedFixture(t);
  await assert.rejects(pool.query(`update services set status = 'in_progress'`), {
    constraint: 'one_service_in_progress_per_monitor',
  });
});

test('the database refuses a bcrypt cost below 10', async (t) => {
  const { pool } = await createBoardedFixture(t);
  const statement = `update auth_users set password_hash = crypt('x', gen_salt('bf'))`;
  await assert.rejects(pool.query(statement), {
    constraint: 'password_hash_is_bcrypt_cost_10_or_more',
  });
});

test('the database refuses to delete a row that history refers to', async (t) => {
  const { pool } = await createBoardedFixture(t);
  for (const tableName of ['auth_users', 'monitors', 'drivers', 'routes', 'students', 'services']) {
    await assert.rejects(pool.query(`delete from ${tableName}`), FOREIGN_KEY_VIOLATION, tableName);
  }
});

test('the database refuses to delete a monitor who has ops but no service', async (t) => {
  const { pool, monitor, otherMonitor } = await createBoardedFixture(t);
  await pool.query('update services set monitor_id = $1', [otherMonitor.id]);
  await assert.rejects(pool.query('delete from monitors where id = $1', [monitor.id]), /op_ledger/);
});

test('the database refuses to leave a confirmation without its service', async (t) => {
  const { pool } = await createBoardedFixture(t);
  const statements = [
    'truncate services',
    'update services set id = gen_random_uuid()',
    'update confirmations set service_id = gen_random_uuid()',
    `insert into confirmations select gen_random_uuid(), id, student_id, monitor_id, stop_id,
       stop_name, kind, method, confirmed_at from confirmations`,
  ];
  for (const statement of statements) {
    await assert.rejects(pool.query(statement), FOREIGN_KEY_VIOLATION, statement);
  }
});

test('deleting stops keeps the confirmations made there', async (t) => {
  const { backend, pool } = await createBoardedFixture(t);
  const expectedConfirmations = await backend.listConfirmations();
  await pool.query('delete from route_students; delete from stops');
  assert.deepEqual(await backend.listConfirmations(), expectedConfirmations);
});

test('a service ended in the console keeps its route through later edits', async (t) => {
  const { caller, pool } = await createBoardedFixture(t);
  await pool.query(`update services set status = 'completed', ended_at = now()`);
  const expectedSnapshot = await caller.pullSnapshot();
  await pool.query(`update routes set name = name || ' 2'; delete from route_students`);
  assert.deepEqual(await caller.pullSnapshot(), expectedSnapshot);
});

test('an erased student with a record is listed without a name', async (t) => {
  const { caller, pool } = await createBoardedFixture(t);
  await pool.query(
    `update students set full_name = null, qr_token = null, active = false, erased_at = now()
     where id = '00001'`,
  );
  const [{ id, fullName, qrToken }] = (await caller.pullSnapshot()).students;
  assert.deepEqual([id, fullName, qrToken], ['00001', null, null]);
});

test('a student id with array and SQL syntax is stored as text', async (t) => {
  const { caller, office, pool, pickup } = await createBoardedFixture(t);
  const studentIds = ['NULL', `{"a",b}\\'; --é`];
  for (const id of studentIds) {
    await pool.query(`insert into students (id, full_name) values ($1, 'Zoe Park')`, [id]);
    await office.addRider(pickup.route.id, id, pickup.route.stops[0].id);
    assert.deepEqual(await caller.submitOps(pickup.buildConfirm({ id })), ['accepted']);
  }
  const { students } = await caller.pullSnapshot();
  assert.equal(students.filter(({ id }) => studentIds.includes(id)).length, 2);
});
