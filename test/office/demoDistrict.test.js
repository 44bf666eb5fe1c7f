import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_DAY_OFFSET, loadDemoDistrict } from '../../dev/demo/loadDemoDistrict.js';
import { addDays } from '../../domain/calendar.js';
import { UserError } from '../../server/userError.js';
import { TIME_ZONE } from '../support/apiFixture.js';
import { createImportFixture } from './importFixture.js';
import { dumpDatabase } from './officeFixture.js';

const SUNDAY = '2026-10-18';

async function createDemoFixture(testContext) {
  const fixture = await createImportFixture(testContext);
  return {
    ...fixture,
    loadDemo: (date) =>
      loadDemoDistrict(fixture.pool, { timeZone: TIME_ZONE, nowMs: Date.parse(`${date}T16:00Z`) }),
    listEmptyDays: (date) =>
      fixture.selectLines(
        `select date '${date}' + generate_series(-7, 7) except select date from services`,
      ),
  };
}

test('schedules every day within a week of today except one, weekends included', async (t) => {
  const { loadDemo, listEmptyDays } = await createDemoFixture(t);
  await loadDemo(SUNDAY);
  assert.deepEqual(await listEmptyDays(SUNDAY), [addDays(SUNDAY, EMPTY_DAY_OFFSET)]);
});

test('a load on a later day moves the schedule to that day', async (t) => {
  const { loadDemo, listEmptyDays } = await createDemoFixture(t);
  const laterDay = addDays(SUNDAY, EMPTY_DAY_OFFSET);
  await loadDemo(SUNDAY);
  await loadDemo(laterDay);
  assert.deepEqual(await listEmptyDays(laterDay), [addDays(laterDay, EMPTY_DAY_OFFSET)]);
});

test('past services are completed with records, and the others are scheduled', async (t) => {
  const { loadDemo, selectLines } = await createDemoFixture(t);
  await loadDemo(SUNDAY);
  const lines = await selectLines(
    `select status, min(date), max(date), every(id in (select service_id from confirmations))
     from services group by status order by status`,
  );
  assert.deepEqual(lines, [
    'completed 2026-09-27 2026-10-17 true',
    'scheduled 2026-10-18 2026-10-25 false',
  ]);
});

test('a second load on the same day changes nothing', async (t) => {
  const { pool, loadDemo } = await createDemoFixture(t);
  await loadDemo(SUNDAY);
  const expected = await dumpDatabase(pool);
  await loadDemo(SUNDAY);
  assert.equal(await dumpDatabase(pool), expected);
});

test('a load makes the returned password valid again after a reset', async (t) => {
  const { pool, loadDemo, expectSuccess } = await createDemoFixture(t);
  const [{ username, password }] = (await loadDemo(SUNDAY)).logins;
  await expectSuccess('monitor', 'reset', username);
  await loadDemo(SUNDAY);
  const { rows } = await pool.query(
    'select username from auth_users where password_hash = crypt($1, password_hash)',
    [password],
  );
  assert.deepEqual(rows, [{ username }]);
});

test('refuses a database that has accounts but no demo district', async (t) => {
  const { pool, loadDemo } = await createDemoFixture(t);
  await pool.query(`select create_monitor('rosa', 'Rosa Real')`);
  const expected = await dumpDatabase(pool);
  await assert.rejects(loadDemo(SUNDAY), UserError);
  assert.equal(await dumpDatabase(pool), expected);
});
