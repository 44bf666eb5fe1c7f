import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createTemporaryDirectory, writeTemporaryFile } from './adminCommand.js';
import { createOfficeFixture } from './officeFixture.js';
import { readPdfPages } from './pdfPages.js';

const FIRST_STUDENT = ['--student', '00001'];

async function createCardsFixture(testContext) {
  const fixture = await createOfficeFixture(testContext);
  const outputPath = join(await createTemporaryDirectory(testContext), 'cards.pdf');
  async function printCards(...options) {
    const { exitCode, stderr } = await fixture.runAdmin('cards', '--out', outputPath, ...options);
    assert.equal(exitCode, 0, stderr);
    const pages = await readPdfPages(outputPath);
    return { stderr, pages, codes: pages.flatMap((page) => page.codes) };
  }
  const renameStudents = (name) => fixture.pool.query('update students set full_name = $1', [name]);
  return { ...fixture, outputPath, printCards, renameStudents };
}

function listTokens(students) {
  return students.map((student) => student.qrToken);
}

test('each code on a rendered page decodes to the token of the student named beside it', async (t) => {
  const { students, printCards } = await createCardsFixture(t);
  const riders = students.slice(0, 8);
  const { pages } = await printCards('--route', 'Harbor AM');
  assert.deepEqual(pages[0].codes, listTokens(riders));
  assert.match(pages[0].text, new RegExp(riders.map((rider) => rider.fullName).join('.*')));
});

test("a route's cards are in stop order", async (t) => {
  const { pool, students, printCards } = await createCardsFixture(t);
  await pool.query('update stops set stop_order = 5 - stop_order');
  const { codes } = await printCards('--route', 'Harbor AM');
  assert.deepEqual(codes, listTokens([7, 5, 6, 3, 4, 0, 1, 2].map((index) => students[index])));
});

test('a school has one card for each student, by route, and those without a route last', async (t) => {
  const { pool, students, printCards } = await createCardsFixture(t);
  await pool.query(`delete from route_students where student_id = '00001'`);
  const { codes } = await printCards('--school', 'alder street school');
  const expectedIndexes = [1, 2, 3, 4, 5, 6, 7, 10, 8, 9, 11, 0];
  assert.deepEqual(codes, listTokens(expectedIndexes.map((index) => students[index])));
});

test('a deactivated student gets no card', async (t) => {
  const { students, printCards, expectSuccess } = await createCardsFixture(t);
  await expectSuccess('student', 'deactivate', '00001');
  const { codes } = await printCards('--route', 'Harbor AM');
  assert.deepEqual(codes, listTokens(students.slice(1, 8)));
});

test('a card shows the name with its accents, the school and the grade', async (t) => {
  const { printCards, renameStudents } = await createCardsFixture(t);
  await renameStudents('Thảo Nguyễn Gonçalves');
  const { pages } = await printCards(...FIRST_STUDENT);
  assert.match(pages[0].text, /Thảo Nguyễn Gonçalves Alder Street School Grade 1/);
});

test('a name of the maximum length is printed in full', async (t) => {
  const { printCards, renameStudents } = await createCardsFixture(t);
  const name = `${'Maximiliana '.repeat(16)}Lastword`;
  await renameStudents(name);
  const { pages } = await printCards(...FIRST_STUDENT);
  assert.match(pages[0].text, new RegExp(name));
});

test('a name that the font lacks is left blank and reported', async (t) => {
  const { printCards, renameStudents } = await createCardsFixture(t);
  await renameStudents('王小明');
  const { pages, stderr } = await printCards(...FIRST_STUDENT);
  assert.match(pages[0].text, /Birch Lane Alder Street School/);
  assert.match(stderr, /student 00001 has a blank line in place of "王小明"/);
});

test('--font prints a name that the built-in font lacks', async (t) => {
  const { printCards, renameStudents } = await createCardsFixture(t);
  const fontUrl = import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuMathTeXGyre.ttf');
  await renameStudents('𝔄𝔫𝔞');
  assert.match((await printCards(...FIRST_STUDENT)).stderr, /blank line/);
  assert.equal((await printCards(...FIRST_STUDENT, '--font', fileURLToPath(fontUrl))).stderr, '');
});

test('--paper a4 sets the page size', async (t) => {
  const { printCards } = await createCardsFixture(t);
  const { pages } = await printCards(...FIRST_STUDENT, '--paper', 'a4');
  assert.equal(pages[0].width, 595);
});

test('only its owner can read the PDF', async (t) => {
  const { outputPath, printCards } = await createCardsFixture(t);
  await printCards(...FIRST_STUDENT);
  assert.equal((await stat(outputPath)).mode & 0o777, 0o600);
});

test('refuses to overwrite a file that is not a PDF', async (t) => {
  const { expectRefusal } = await createCardsFixture(t);
  const path = await writeTemporaryFile(t, 'original');
  assert.match(await expectRefusal('cards', ...FIRST_STUDENT, '--out', path), /must end in \.pdf/);
  assert.equal(await readFile(path, 'utf8'), 'original');
});

test('refuses a --font that is not a font', async (t) => {
  const { outputPath, expectRefusal } = await createCardsFixture(t);
  const options = ['--out', outputPath, '--font', await writeTemporaryFile(t, 'plain text')];
  assert.match(await expectRefusal('cards', ...FIRST_STUDENT, ...options), /not a \.ttf or \.otf/);
});

test('needs a route, a school or a student', async (t) => {
  const { outputPath, expectRefusal } = await createCardsFixture(t);
  assert.match(await expectRefusal('cards', '--out', outputPath), /Give one of --route/);
});
