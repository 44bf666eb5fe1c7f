import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImportFixture, expectFaults, SAMPLE_LINES } from './importFixture.js';
import { dumpDatabase } from './officeFixture.js';

const TOKEN = 'printed-card-000000001';
const LINE_WITH_TOKEN = `009,Di Moss,1,Elm School,,,,${TOKEN}`;
const GUARDIANS = 'select student_id, name, phone from guardians order by 1, contact_order';

test('keeps leading zeros and the order of guardians', async (t) => {
  const { selectLines } = await createImportFixture(t, ['students']);
  assert.deepEqual(await selectLines(GUARDIANS), [
    '001 Rui Reis +16175550101',
    '001 Eva Reis +16175550102',
    '003 Jo Holt +16175550103',
  ]);
});

test('replaces the guardians of only the students that the file names', async (t) => {
  const { importLines, selectLines } = await createImportFixture(t, ['students']);
  await importLines('students', ['001,Ana Reis,3,Elm School,Eva Reis,Mother,(617) 555-0199']);
  assert.deepEqual(await selectLines(GUARDIANS), [
    '001 Eva Reis +16175550199',
    '003 Jo Holt +16175550103',
  ]);
});

test('replaces a guardian that was inserted in the console', async (t) => {
  const { pool, importLines, selectLines } = await createImportFixture(t, ['students']);
  const expected = await selectLines(GUARDIANS);
  await pool.query(
    `insert into guardians (student_id, name, phone) values ('003', 'X', '+1234567')`,
  );
  await importLines('students', SAMPLE_LINES.students);
  assert.deepEqual(await selectLines(GUARDIANS), expected);
});

test('a duplicated line adds one guardian', async (t) => {
  const { importLines } = await createImportFixture(t);
  const [line] = SAMPLE_LINES.students;
  const { counts } = await importLines('students', [line, line]);
  assert.equal(counts.guardians.added, 1);
});

test('gives a new student the token of an existing card', async (t) => {
  const { importLines, selectLines } = await createImportFixture(t);
  await importLines('students', [LINE_WITH_TOKEN]);
  assert.deepEqual(await selectLines('select qr_token from students'), [TOKEN]);
});

for (const command of [['reissue'], ['deactivate'], ['erase', '--yes']]) {
  test(`importing again does not undo "student ${command[0]}"`, async (t) => {
    const { pool, importLines, expectSuccess } = await createImportFixture(t);
    const lines = [`009,Di Moss,1,Elm School,Al Moss,Father,+16175550109,${TOKEN}`];
    await importLines('students', lines);
    await expectSuccess('student', ...command, '009');
    const expected = await dumpDatabase(pool);
    await importLines('students', lines);
    assert.equal(await dumpDatabase(pool), expected);
  });
}

test('reports the line of an erased student as skipped', async (t) => {
  const { importLines, expectSuccess } = await createImportFixture(t, ['students']);
  await expectSuccess('student', 'erase', '003', '--yes');
  const { skipped } = await importLines('students', SAMPLE_LINES.students);
  assert.deepEqual(skipped, [{ line: 5, reason: 'student "003" was erased' }]);
});

test('ids that differ in leading zeros are different students', async (t) => {
  const { importLines } = await createImportFixture(t, ['students']);
  const { counts } = await importLines('students', ['1,Zed Other,3,Elm School,,,']);
  assert.deepEqual(counts.students, { added: 1, changed: 0, removed: 0 });
});

const REFUSALS = [
  [
    'one id with two names',
    ['007,Ana Reis,3,Elm,,,', '007,Ann Rice,3,Elm,,,'],
    /^Line 3, column name: student "007" has "Ann Rice" here, but "Ana Reis" on line 2/,
  ],
  [
    'one token for two students',
    [LINE_WITH_TOKEN, LINE_WITH_TOKEN.replace('009', '010')],
    /^Line 3, column qr_token: student "009" has the same token/,
  ],
  ['a short token', ['009,Di Moss,1,Elm,,,,abc'], /^Line 2, column qr_token: .*16 to 32/],
  ['a guardian without a number', ['009,Di,1,Elm,Al,Father,'], /^Line 2, column guardian_phone/],
  ['an id that lost its leading zeros', ['1,Ana Reis,3,Elm,,,'], /^Line 2, .*"001".*leading zeros/],
];

for (const [description, lines, expectedFault] of REFUSALS) {
  test(`refuses ${description}`, async (t) => {
    const { importLines } = await createImportFixture(t, ['students']);
    assert.match(await expectFaults(importLines('students', lines)), expectedFault);
  });
}

test("refuses a stored student's token for a new student", async (t) => {
  const { importLines } = await createImportFixture(t);
  await importLines('students', [LINE_WITH_TOKEN]);
  const faults = await expectFaults(
    importLines('students', [LINE_WITH_TOKEN.replace('009', '010')]),
  );
  assert.match(faults, /^Line 2, column qr_token: student "009"/);
});
