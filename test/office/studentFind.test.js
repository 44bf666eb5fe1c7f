import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '../support/apiFixture.js';
import { createOfficeFixture } from './officeFixture.js';

function listHeadings(output) {
  return output.match(/^\S.*?\)/gm);
}

test('finds a student by name, without accents and in any word order', async (t) => {
  const { findStudent } = await createOfficeFixture(t);
  assert.deepEqual(listHeadings(await findStudent('costa chloe')), ['Chloé Costa (00003)']);
});

test('finds a student by an id typed without its leading zeros', async (t) => {
  const { findStudent } = await createOfficeFixture(t);
  assert.deepEqual(listHeadings(await findStudent('3')), ['Chloé Costa (00003)']);
});

test('refuses a text that matches no student', async (t) => {
  const { expectRefusal } = await createOfficeFixture(t);
  assert.match(await expectRefusal('student', 'find', '%'), /No student matches "%"/);
});

test('says when it shows only some of the matches', async (t) => {
  const { runAdmin } = await createOfficeFixture(t, { studentCount: 60 });
  assert.match((await runAdmin('student', 'find', 'a')).stderr, /^Only 20 of \d+ matches/);
});

test('shows what was recorded, where, when and by whom', async (t) => {
  const { caller, pickup, students, findStudent } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0], '07:42'));
  assert.match(
    await findStudent(students[0].id),
    /Harbor AM.*in progress.*\n.*boarded 2026-10-14 07:42, at Birch Lane, scanned by Marta Reyes\./,
  );
});

test('shows the last sync beside a missing record', async (t) => {
  const { caller, students, findStudent } = await createOfficeFixture(t);
  await caller.pullSnapshot();
  assert.match(
    await findStudent(students[0].id),
    /No record yet\..*\n.*Marta Reyes, \+12025550101\. Phone last synced: 2026-10-14 12:00/,
  );
});

test('shows a rejected record with its reason', async (t) => {
  const { caller, pickup, students, findStudent, expectSuccess } = await createOfficeFixture(t);
  await expectSuccess('service', 'cancel', '--date', TODAY, '--all');
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0], '07:42'));
  assert.match(
    await findStudent(students[0].id),
    /boarded 2026-10-14 07:42.*NOT ACCEPTED because the service was cancelled\./,
  );
});

test('shows a rejected record that a void names as undone', async (t) => {
  const { caller, pickup, students, findStudent } = await createOfficeFixture(t);
  const confirm = pickup.buildConfirm(students[0]);
  await caller.submitOps(confirm, pickup.buildVoid(confirm));
  assert.match(await findStudent(students[0].id), /NOT ACCEPTED .*, UNDONE\./);
});

test('shows the newest record first and marks the one that it replaced', async (t) => {
  const { caller, pickup, students, findStudent } = await createOfficeFixture(t);
  const absence = pickup.buildConfirm(students[0], '07:10', { kind: 'absent' });
  await caller.submitOps(pickup.buildStart(), absence, pickup.buildConfirm(students[0], '07:12'));
  assert.match(await findStudent(students[0].id), /boarded .*Reyes\.\n.*absent .*REPLACED/);
});

test("after a substitution, shows the first monitor's records and last sync", async (t) => {
  const { caller, pickup, students, findStudent, expectSuccess } = await createOfficeFixture(t);
  const options = ['--date', TODAY, '--route', 'Harbor AM', '--monitor', 'tokoro'];
  await expectSuccess('service', 'reassign', ...options);
  await caller.submitOps(pickup.buildConfirm(students[0]));
  const output = await findStudent(students[0].id);
  assert.match(output, /scanned by Marta Reyes, NOT ACCEPTED/);
  assert.match(output, /Monitor: Tom Okoro.*never\.\n.*Substituting for: Marta Reyes.*12:00/);
});

test('shows a record of a student who has since left the route', async (t) => {
  const { pool, caller, pickup, students, findStudent } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildStart(), pickup.buildConfirm(students[0]));
  await pool.query('delete from route_students where student_id = $1', [students[0].id]);
  assert.match(await findStudent(students[0].id), /Harbor AM.*\n.*boarded/);
});

test("shows a record that was made today on another day's service", async (t) => {
  const fixture = await createOfficeFixture(t, { extraServices: [{ date: '2026-10-15' }] });
  const { caller, students, extraServices, findStudent } = fixture;
  await caller.submitOps(extraServices[0].buildStart(), extraServices[0].buildConfirm(students[0]));
  assert.match(await findStudent(students[0].id), /planned for 2026-10-15.*\n.*boarded 2026-10-14/);
});

test('shows a rejected record that names no existing service', async (t) => {
  const { caller, pickup, students, findStudent } = await createOfficeFixture(t);
  await caller.submitOps(pickup.buildConfirm(students[0], '07:10', { serviceId: 'deleted' }));
  assert.match(await findStudent(students[0].id), /\(unknown service\)\n.*boarded.*NOT ACCEPTED/);
});

test('says so when the student has no service on the day', async (t) => {
  const { expectSuccess } = await createOfficeFixture(t);
  const output = await expectSuccess('student', 'find', '00001', '--date', '2026-12-25');
  assert.match(output, /Not on any service on 2026-12-25/);
});
