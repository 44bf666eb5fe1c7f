import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeTemporaryFile } from './adminCommand.js';
import { buildCsv, createImportFixture, SAMPLE_LINES } from './importFixture.js';

const STUDENTS_CSV = buildCsv('students', SAMPLE_LINES.students);

test('prints how many rows were added, changed and removed, and nothing else', async (t) => {
  const { runAdmin } = await createImportFixture(t);
  const result = await runAdmin('import', 'students', await writeTemporaryFile(t, STUDENTS_CSV));
  assert.deepEqual(result, {
    exitCode: 0,
    stdout: 'students: 3 added, 0 changed, 0 removed\nguardians: 3 added, 0 changed, 0 removed\n',
    stderr: '',
  });
});

for (const [kind, lines] of Object.entries(SAMPLE_LINES)) {
  test(`importing the same ${kind} again changes nothing`, async (t) => {
    const { expectSuccess } = await createImportFixture(t, Object.keys(SAMPLE_LINES));
    const path = await writeTemporaryFile(t, buildCsv(kind, lines));
    assert.match(
      await expectSuccess('import', kind, path),
      /^(\w+: 0 added, 0 changed, 0 removed\n)+$/,
    );
  });
}

test('a dry run counts the changes and saves none', async (t) => {
  const { expectSuccess, selectLines } = await createImportFixture(t);
  const path = await writeTemporaryFile(t, STUDENTS_CSV);
  assert.match(await expectSuccess('import', 'students', path, '--dry-run'), /^students: 3 added/);
  assert.deepEqual(await selectLines('select id from students'), []);
});

test('one faulty line keeps the whole file out', async (t) => {
  const { expectRefusal, selectLines } = await createImportFixture(t);
  const path = await writeTemporaryFile(t, `${STUDENTS_CSV}004,Di,1,Elm,Al,Father,12\n`);
  assert.match(await expectRefusal('import', 'students', path), /^Line 6, column guardian_phone/m);
  assert.deepEqual(await selectLines('select id from students'), []);
});

test('prints the skipped lines', async (t) => {
  const { expectSuccess } = await createImportFixture(t, ['students']);
  await expectSuccess('student', 'erase', '002', '--yes');
  const output = await expectSuccess(
    'import',
    'students',
    await writeTemporaryFile(t, STUDENTS_CSV),
  );
  assert.match(output, /1 skipped:\n {2}Line 4: student "002" was erased\./);
});

test('two simultaneous imports of one file add its rows once', async (t) => {
  const { importLines } = await createImportFixture(t);
  const importRoutes = () => importLines('routes', SAMPLE_LINES.routes);
  const results = await Promise.all([importRoutes(), importRoutes()]);
  assert.deepEqual(results.map(({ counts }) => counts.stops.added).sort(), [0, 3]);
});

test('names a file that does not exist', async (t) => {
  const { expectRefusal } = await createImportFixture(t);
  const message = await expectRefusal('import', 'routes', 'missing.csv');
  assert.match(message, /^Cannot use the file .*missing\.csv: no such file or directory\.\n$/);
});
