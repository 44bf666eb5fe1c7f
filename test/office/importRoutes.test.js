import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStopLine, createImportFixture, expectFaults, SAMPLE_LINES } from './importFixture.js';

const DISTRICT_KINDS = ['routes', 'students', 'riders'];

/** Replaces the stops of North with `[name, lat]` pairs and returns the stops of its two riders. */
async function replaceStops({ importLines, listRiders }, ...stops) {
  const lines = stops.map(([name, lat], index) => buildStopLine(index + 1, name, lat));
  await importLines('routes', lines);
  return (await listRiders()).slice(0, 2);
}

test('stores each column of a routes file', async (t) => {
  const { importLines, selectLines } = await createImportFixture(t);
  await importLines('routes', ['West,Drop-off,Elm,cd34,Omar Pike,1,Mill,"42,25",-71.5,3:05 PM']);
  const lines = await selectLines(
    `select routes.name, type, school_name, code, full_name, stops.name, lat, lng, scheduled_time
     from routes join drivers on drivers.id = driver_id join stops on route_id = routes.id`,
  );
  assert.deepEqual(lines, ['West dropoff Elm CD34 Omar Pike Mill 42.25 -71.5 15:05:00']);
});

test('riders follow their stops when the stops are swapped', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  const riders = await replaceStops(fixture, ['Pine', 42.2], ['Oak', 42.1]);
  assert.deepEqual(riders, ['001 2 Oak', '002 1 Pine']);
});

test('riders follow their stops when a stop is inserted', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  const riders = await replaceStops(fixture, ['New', 42], ['Oak', 42.1], ['Pine', 42.2]);
  assert.deepEqual(riders, ['001 2 Oak', '002 3 Pine']);
});

test("a stop's name outranks its position", async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  const riders = await replaceStops(fixture, ['Pine', 42.1], ['Oak', 42.2]);
  assert.deepEqual(riders, ['001 2 Oak', '002 1 Pine']);
});

test('a new name at the same position renames the stop', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  const riders = await replaceStops(fixture, ['Pine', 42.2], ['Library', 42.1]);
  assert.deepEqual(riders, ['001 2 Library', '002 1 Pine']);
});

test('stops with one name are matched by nearest position', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  await replaceStops(fixture, ['Main', 42.1], ['Main', 42.2]);
  const riders = await replaceStops(fixture, ['Main', 42.21], ['Main', 42.11]);
  assert.deepEqual(riders, ['001 2 Main', '002 1 Main']);
});

test('stops with one name and position keep their sequence when a stop is inserted', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  await replaceStops(fixture, ['Loop', 42.1], ['Loop', 42.2]);
  await replaceStops(fixture, ['Loop', 42.1], ['Loop', 42.1]);
  const riders = await replaceStops(fixture, ['New', 42], ['Loop', 42.1], ['Loop', 42.1]);
  assert.deepEqual(riders, ['001 2 Loop', '002 3 Loop']);
});

test('refuses to drop a stop that has riders', async (t) => {
  const fixture = await createImportFixture(t, DISTRICT_KINDS);
  const faults = await expectFaults(replaceStops(fixture, ['Oak', 42.1], ['Elsewhere', 42.9]));
  assert.match(faults, /^Line 2, column stop_name: .*"Pine", which still has riders/);
});

test('drops a stop without riders and leaves other routes alone', async (t) => {
  const { importLines, selectLines } = await createImportFixture(t, ['routes']);
  await importLines('routes', [buildStopLine(1, 'Pine', 42.2)]);
  assert.deepEqual(await selectLines('select name from stops order by name'), ['Dock', 'Pine']);
});

test("matches a route's name in any letter case", async (t) => {
  const { importLines } = await createImportFixture(t, ['routes']);
  const { counts } = await importLines('routes', [buildStopLine(1, 'Dock', 42.5, 'SOUTH')]);
  assert.deepEqual(counts.routes, { added: 0, changed: 1, removed: 0 });
});

const [FIRST_STOP, SECOND_STOP] = SAMPLE_LINES.routes;
const CONTRADICTIONS = {
  type: SECOND_STOP.replace('pickup', 'dropoff'),
  driver_code: SECOND_STOP.replace('AB12', 'CD34'),
  driver_name: SECOND_STOP.replace('Lena', 'Lina'),
  stop_name: FIRST_STOP.replace('Oak', 'Ash'),
};

for (const [column, line] of Object.entries(CONTRADICTIONS)) {
  test(`refuses two lines that disagree on ${column}`, async (t) => {
    const { importLines } = await createImportFixture(t);
    const faults = await expectFaults(importLines('routes', [FIRST_STOP, line]));
    assert.match(faults, new RegExp(`^Line 3, column ${column}: .* on line 2`));
  });
}
