import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImportFixture, expectFaults } from './importFixture.js';

const FRIDAY = '2027-03-05';
const FRIDAY_LINE = `North,ann,Bus 1,${FRIDAY},`;

async function createFixture(testContext) {
  const fixture = await createImportFixture(testContext, ['routes']);
  await fixture.pool.query(`select create_monitor('ann', 'Ann'), create_monitor('bob', 'Bob')`);
  return {
    ...fixture,
    importServices: (...lines) => fixture.importLines('services', lines),
    listServices: () =>
      fixture.selectLines(
        `select date, full_name, vehicle_label, status
         from services join monitors on monitors.id = monitor_id order by date`,
      ),
  };
}

test('until adds a service on each weekday, the last day included', async (t) => {
  const { importServices, selectLines } = await createFixture(t);
  await importServices(`${FRIDAY_LINE}2027-03-09`);
  const dates = await selectLines('select date from services order by date');
  assert.deepEqual(dates, [FRIDAY, '2027-03-08', '2027-03-09']);
});

test('a line without until adds a service on a Saturday', async (t) => {
  const { importServices, listServices } = await createFixture(t);
  await importServices('North,ANN,Bus 1,6 March 2027,');
  assert.deepEqual(await listServices(), ['2027-03-06 Ann Bus 1 scheduled']);
});

test('importing the same services again changes nothing', async (t) => {
  const { importServices } = await createFixture(t);
  await importServices(FRIDAY_LINE);
  const { counts } = await importServices(FRIDAY_LINE);
  assert.deepEqual(counts.services, { added: 0, changed: 0, removed: 0 });
});

test('each later file changes the monitor and vehicle of a scheduled service', async (t) => {
  const { importServices, listServices } = await createFixture(t);
  await importServices(FRIDAY_LINE);
  await importServices(`North,bob,Bus 2,${FRIDAY},`);
  await importServices(`North,bob,Bus 3,${FRIDAY},`);
  assert.deepEqual(await listServices(), [`${FRIDAY} Bob Bus 3 scheduled`]);
});

const ASSIGNMENTS_BY_SKIP_REASON = {
  'has started': `status = 'in_progress'`,
  'is completed': `status = 'completed', ended_at = now()`,
  'is cancelled': `status = 'cancelled'`,
  'is with a substitute': `monitor_id = (select id from monitors where full_name = 'Bob')`,
};

for (const [reason, assignment] of Object.entries(ASSIGNMENTS_BY_SKIP_REASON)) {
  test(`skips and reports a service that ${reason}`, async (t) => {
    const { pool, importServices, listServices } = await createFixture(t);
    await importServices(FRIDAY_LINE);
    await pool.query(`update services set ${assignment}`);
    const expected = await listServices();
    const { skipped } = await importServices(FRIDAY_LINE.replace('Bus 1', 'Bus 2'));
    assert.deepEqual(await listServices(), expected);
    assert.deepEqual(skipped, [{ line: 2, reason: `"North" on ${FRIDAY} ${reason}` }]);
  });
}

const REFUSALS = [
  ['an ambiguous date', ['North,ann,,03/04/2027,'], /^Line 2, column date: .*could mean/],
  ['an unknown monitor', [`North,zed,,${FRIDAY},`], /^Line 2, column monitor: .*"zed"/],
  ['until before date', [`${FRIDAY_LINE}2027-03-04`], /^Line 2, column until/],
  ['a period of over a year', [`${FRIDAY_LINE}2072-06-01`], /^Line 2, column until/],
  ['a period without weekdays', ['North,ann,,2027-03-06,2027-03-07'], /^Line 2, .*no weekday/],
  [
    'two monitors for one route and date',
    ['North,bob,Bus 1,2027-03-01,2027-03-12', FRIDAY_LINE],
    /^Line 3, column monitor: line 2 .* on 2027-03-05/,
  ],
];

for (const [description, lines, expectedFault] of REFUSALS) {
  test(`refuses ${description}`, async (t) => {
    const { importServices } = await createFixture(t);
    assert.match(await expectFaults(importServices(...lines)), expectedFault);
  });
}

test('refuses only the new services of a disabled monitor', async (t) => {
  const { importServices, expectSuccess } = await createFixture(t);
  await importServices(FRIDAY_LINE);
  await expectSuccess('monitor', 'disable', 'ann');
  const faults = await expectFaults(importServices(FRIDAY_LINE, `South,ann,,${FRIDAY},`));
  assert.match(faults, /^Line 3, column monitor: the account is disabled[^\n]*$/);
});
