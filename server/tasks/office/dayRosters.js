import { DateTime } from 'luxon';
import { addDays, getCacheRange } from '../../../domain/calendar.js';
import {
  selectConfirmations,
  selectDayServiceIds,
  selectOrphanRejections,
  selectRejections,
  selectServiceIdsOfStudents,
  selectServicesWithRoutes,
} from '../../sql/office/dayRecords.js';
import { selectMonitorsByIds } from '../../sql/office/monitors.js';
import { selectStudents } from '../../sql/office/students.js';
import { runSnapshotTransaction } from '../../sql/pool.js';
import { groupRows } from '../import/rowGroups.js';
import { buildEntries } from './rosterEntries.js';

// A `day` is `{ date, timeZone }`. A `roster` is `{ service, entries }`; its `service` is null for
// the rejected records that name no existing service.

const BATCH_SERVICE_COUNT = 50;

function getDayBounds({ date, timeZone }) {
  const getStart = (day) => DateTime.fromISO(day, { zone: timeZone }).toISO();
  return { date, startsAt: getStart(date), endsAt: getStart(addDays(date, 1)) };
}

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadSources(client, serviceIds) {
  const getServiceId = (row) => row.serviceId;
  const services = await selectServicesWithRoutes(client, serviceIds);
  const confirmations = groupRows(await selectConfirmations(client, serviceIds), getServiceId);
  const rejections = groupRows(await selectRejections(client, serviceIds), getServiceId);
  return services.map(({ route, ...service }) => ({
    service,
    route,
    confirmations: confirmations.get(service.id) ?? [],
    rejections: rejections.get(service.id) ?? [],
  }));
}

function listMonitorIds({ service, confirmations, rejections }) {
  const recordMonitorIds = [...confirmations, ...rejections].map((row) => row.monitorId);
  return [...new Set([service?.monitorId, service?.regularMonitorId, ...recordMonitorIds])];
}

function buildService({ service, route }, monitorsById) {
  const isReassigned = service.regularMonitorId !== service.monitorId;
  return {
    ...service,
    routeName: route.name,
    routeType: route.type,
    monitor: monitorsById.get(service.monitorId),
    replacedMonitor: isReassigned ? monitorsById.get(service.regularMonitorId) : undefined,
  };
}

async function buildRosters(client, sources) {
  const monitors = await selectMonitorsByIds(client, sources.flatMap(listMonitorIds));
  const monitorsById = indexById(monitors);
  const rosters = sources.map((source) => ({
    service: source.service && buildService(source, monitorsById),
    entries: buildEntries(source, monitorsById),
  }));

  const entries = rosters.flatMap((roster) => roster.entries);
  const studentIds = entries.map((entry) => entry.studentId);
  const studentsById = indexById(await selectStudents(client, studentIds));
  for (const entry of entries) entry.student = studentsById.get(entry.studentId);
  return rosters;
}

/**
 * Yields the rosters of `day` by route name, loading them in batches. A monitor can start another
 * day's service, so a service also belongs to each day on which it has a record.
 *
 * @param studentIds If given, services that list none of these students are left out.
 */
export async function* iterateDayRosters(client, day, studentIds) {
  const bounds = getDayBounds(day);
  const dayServiceIds = await selectDayServiceIds(client, bounds, getCacheRange(day.date));
  const serviceIds = studentIds
    ? await selectServiceIdsOfStudents(client, dayServiceIds, studentIds)
    : dayServiceIds;
  for (let start = 0; start < serviceIds.length; start += BATCH_SERVICE_COUNT) {
    const batch = serviceIds.slice(start, start + BATCH_SERVICE_COUNT);
    yield* await buildRosters(client, await loadSources(client, batch));
  }

  const rejections = await selectOrphanRejections(client, bounds);
  if (rejections.length === 0) return;
  const source = { service: null, route: { stops: [] }, confirmations: [], rejections };
  yield* await buildRosters(client, [source]);
}

/** Awaits `onRoster(roster)` for each roster of `day`, all read from one snapshot. */
export function readDayReport(pool, day, onRoster) {
  return runSnapshotTransaction(pool, async (client) => {
    for await (const roster of iterateDayRosters(client, day)) await onRoster(roster);
  });
}
