import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { test } from 'node:test';
import { readCsvRows } from '../../server/tasks/import/csvRows.js';
import { createFaultList } from '../../server/tasks/import/faultList.js';
import { getImportFormat } from '../../server/tasks/import/importFile.js';
import { writeTemporaryFile } from './adminCommand.js';
import { expectFaults } from './importFixture.js';

const HEADER = 'route,stop_order,student_id\n';
const BODY = 'Côte Nord,1,007\nSouth,2,008\n';
const CLEAN_FILE = HEADER + BODY;

async function readPath(path, onProgress = () => {}) {
  const faults = createFaultList();
  const result = await readCsvRows(path, getImportFormat('riders'), { faults, onProgress });
  faults.throwIfAny();
  return result;
}

async function readContent(testContext, content, onProgress) {
  return readPath(await writeTemporaryFile(testContext, content), onProgress);
}

const EQUIVALENT_FILES = {
  commas: CLEAN_FILE,
  semicolons: CLEAN_FILE.replaceAll(',', ';'),
  tabs: CLEAN_FILE.replaceAll(',', '\t'),
  'tabs and an empty column': CLEAN_FILE.replaceAll(',', '\t\t'),
  'a byte-order mark': `\ufeff${CLEAN_FILE}`,
  'CRLF line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
  'CR line ends': CLEAN_FILE.replaceAll('\n', '\r'),
  'no final line end': CLEAN_FILE.trimEnd(),
  'a title above the header': `Riders, by route\n\nRoute\n${CLEAN_FILE}`,
  'empty rows': `${HEADER}\n,,\n  \n${BODY},,\n`,
  'a repeated header': CLEAN_FILE.replace('South', `${HEADER}South`),
  'headings in words': `Route, Stop Order ,Student ID\n${BODY}`,
  'reordered and extra columns':
    'student_id,note,route,stop_order\n007,x,Côte Nord,1\n008,,South,2',
  'quoted cells after spaces': `${HEADER}"Côte Nord", "1", "007"\n"South", "2", "008"`,
  'no-break and zero-width spaces': CLEAN_FILE.replace(' Nord', '\u00a0 Nord\u200b'),
  'a line break in a cell': CLEAN_FILE.replace('Côte Nord', '"Côte\nNord"'),
  'decomposed accents': CLEAN_FILE.normalize('NFD'),
  'ids guarded as text': CLEAN_FILE.replace('007', '="007"').replace('008', "'008"),
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async (t) => {
    const { rows } = await readContent(t, content);
    assert.deepEqual(
      rows.map(({ line, ...values }) => values),
      [
        { route: 'Côte Nord', stop_order: 1, student_id: '007' },
        { route: 'South', stop_order: 2, student_id: '008' },
      ],
    );
  });
}

const REFUSED_FILES = [
  ['is Latin-1', Buffer.from(CLEAN_FILE, 'latin1'), /^Line 2: .*not UTF-8.*"CSV UTF-8"/],
  ['is UTF-16', Buffer.from(HEADER, 'utf16le'), /^Line 1: .*not UTF-8/],
  ['is empty', '', /no header.*route, stop_order, student_id/],
  ['has no header', BODY, /no header/],
  ['lacks a column', 'route,student_id\n', /^Line 1, column stop_order: the header lacks/],
  ['has a column twice', `Route,${HEADER}`, /^Line 1, column route: .* twice/],
  ['has an empty required cell', `${HEADER}North,,007`, /^Line 2, column stop_order: it is empty/],
  ['has more cells than headings', `${HEADER}North, East,1,007`, /^Line 2: it has 4 cells/],
  ['has a quote open at its end', `${CLEAN_FILE}\n"West,1,009\n${BODY}`, /^Line 5: a quotation/],
  ['has a quote that absorbs a row', `${HEADER}"West,1,009\n"East",1,010`, /^Line 2: a quotation/],
  ['has a control character', `${HEADER}N\x1b[2J,1,007`, /^Line 2, column route: .*control/],
  ['has 1,000,001 rows', HEADER + 'N,1,7\n'.repeat(1_000_001), /more than 1,000,000 rows/],
];

for (const [description, content, expectedFault] of REFUSED_FILES) {
  test(`refuses a file that ${description}`, async (t) => {
    assert.match(await expectFaults(readContent(t, content)), expectedFault);
  });
}

test('refuses a file larger than 100 MB', async (t) => {
  const path = await writeTemporaryFile(t, CLEAN_FILE);
  await truncate(path, 100 * 1024 * 1024 + 1);
  assert.match(await expectFaults(readPath(path)), /larger than 100 MB/);
});

test('counts titles, empty rows and line breaks in cells when it names a line', async (t) => {
  const content = `Title\n\n${HEADER}"Two\nlines",1,007\n\n"Two\nmore",x,008\n`;
  const faults = await expectFaults(readContent(t, content.replaceAll('\n', '\r\n')));
  assert.match(faults, /^Line 7, column stop_order/);
});

test('lists twenty faults and says that there are more', async (t) => {
  const faults = await expectFaults(readContent(t, HEADER + 'North,x,007\n'.repeat(50)));
  assert.match(faults, /^(Line \d+, .*\n){20}There are more faults/);
});

test('returns the headings that it ignored', async (t) => {
  const { ignoredHeadings } = await readContent(t, `Notes,${HEADER}`);
  assert.deepEqual(ignoredHeadings, ['Notes']);
});

test('reports progress while it reads a long file', async (t) => {
  const messages = [];
  await readContent(t, HEADER + 'N,1,7\n'.repeat(10_000), (message) => messages.push(message));
  assert.deepEqual(messages, ['Reading line 5001', 'Reading line 10001']);
});
