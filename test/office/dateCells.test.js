import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createDateResolver, dateCellSchema } from '../../server/tasks/import/dateCells.js';

/** Resolves the first of the dates of one file. */
function resolveFirstDate(...texts) {
  const dateCells = texts.map((text) => dateCellSchema.parse(text));
  return createDateResolver(dateCells)(dateCells[0]);
}

const SPELLINGS = [
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '2027-03-04 00:00:00',
  '4 March 2027',
  '04-Mar-27',
  'Mar. 4, 2027',
  'Thursday, March 4th, 2027',
];

for (const text of SPELLINGS) {
  test(`reads the date ${text}`, () => {
    assert.deepEqual(resolveFirstDate(text), { date: '2027-03-04' });
  });
}

test('names both readings of a date that nothing settles', () => {
  assert.match(resolveFirstDate('03/04/2027').fault, /2027-03-04 or 2027-04-03.*YYYY-MM-DD/);
});

test('a day above 12 in first position settles the file as day first', () => {
  assert.deepEqual(resolveFirstDate('03/04/2027', '25/04/2027'), { date: '2027-04-03' });
});

test('a day above 12 in second position settles the file as month first', () => {
  assert.deepEqual(resolveFirstDate('3/4/27', '4/25/27'), { date: '2027-03-04' });
});

test('a file with both field orders settles nothing', () => {
  assert.match(resolveFirstDate('03/04/2027', '25/04/2027', '04/25/2027').fault, /could mean/);
});

for (const text of ['2027-02-30', '46085', '03/04', 'next week']) {
  test(`refuses the date ${text}`, () => {
    assert.throws(() => dateCellSchema.parse(text), /is not a date/);
  });
}

test('never resolves consistently written dates to a wrong day', () => {
  const firstDay = DateTime.utc(2026, 1, 1);
  const dayOffsets = fc.array(fc.integer({ min: 0, max: 3000 }), { minLength: 1, maxLength: 3 });
  const formats = fc.constantFrom('M/d/yyyy', 'dd.MM.yyyy', 'M/d/yy', 'dd/MM/yy', 'yy-MM-dd');
  const property = fc.property(dayOffsets, formats, (offsets, format) => {
    const days = offsets.map((offset) => firstDay.plus({ days: offset }));
    const { date, fault } = resolveFirstDate(...days.map((day) => day.toFormat(format)));
    assert.ok((date ?? fault).includes(days[0].toISODate()));
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
