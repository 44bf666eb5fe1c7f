import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, getLocalDate } from '../../domain/calendar.js';
import { CACHE_RADIUS_DAYS } from '../../domain/limits.js';
import { importFile } from '../../server/tasks/import/importFile.js';
import { recordDemoHistory } from './demoHistory.js';
import { DEMO_MONITORS, DEMO_ROUTE_NAMES, saveDemoMonitors } from './demoMonitors.js';

const PAST_DAY_COUNT = 21;

/** Number of days from today to the one day that has no services. */
export const EMPTY_DAY_OFFSET = 3;

// Skipped once every route has riders, so that a restart keeps a developer's edits.
async function importDistrictFiles(pool) {
  const { rowCount } = await pool.query(
    'select from routes where name = any($1) and id in (select route_id from route_students)',
    [DEMO_ROUTE_NAMES],
  );
  if (rowCount === DEMO_ROUTE_NAMES.length) return;
  for (const kind of ['routes', 'students', 'riders']) {
    await importFile(pool, { kind, path: join(import.meta.dirname, `${kind}.csv`) });
  }
}

// One row a day, because `until` omits weekends.
function buildServicesCsv(today) {
  const lines = ['route,monitor,vehicle,date'];
  for (let offset = -PAST_DAY_COUNT; offset <= CACHE_RADIUS_DAYS; offset += 1) {
    if (offset === EMPTY_DAY_OFFSET) continue;
    for (const { username, routeNames, vehicle } of DEMO_MONITORS) {
      const date = addDays(today, offset);
      lines.push(...routeNames.map((routeName) => `${routeName},${username},${vehicle},${date}`));
    }
  }
  return lines.join('\n');
}

async function importSchedule(pool, today) {
  const directory = await mkdtemp(join(tmpdir(), 'tallybus-demo-'));
  try {
    const path = join(directory, 'services.csv');
    await writeFile(path, buildServicesCsv(today));
    await importFile(pool, { kind: 'services', path });
  } finally {
    await rm(directory, { recursive: true });
  }
  // A load on an earlier day has scheduled what is now the empty day.
  await pool.query(
    `delete from services using routes
     where routes.id = route_id and name = any($1) and date = $2 and started_at is null`,
    [DEMO_ROUTE_NAMES, addDays(today, EMPTY_DAY_OFFSET)],
  );
}

/**
 * Loads the demo district, or extends its schedule and history to the date of `nowMs`.
 * Throws a UserError if the database holds accounts but no demo district.
 *
 * @returns `{ logins: [{ username, password, fullName }] }`
 */
export async function loadDemoDistrict(pool, { timeZone, nowMs = Date.now() }) {
  const today = getLocalDate(nowMs, timeZone);
  await saveDemoMonitors(pool);
  await importDistrictFiles(pool);
  await importSchedule(pool, today);
  await recordDemoHistory(pool, { today, timeZone, nowMs });
  const logins = DEMO_MONITORS.map(({ username, password, fullName }) => ({
    username,
    password,
    fullName,
  }));
  return { logins };
}
