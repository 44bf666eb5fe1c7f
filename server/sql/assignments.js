import { CONFIRMATION_COLUMNS, SERVICE_COLUMNS } from './columns.js';
import { runTransaction } from './pool.js';
import { defineStatement } from './statement.js';

// A `scope` is `{ monitorId, from, to, startInstant, endInstant }`: $1 to $5 in these fragments.
const LISTED_SERVICES = `
  select xmin as revision, * from services where monitor_id = $1 and date between $2 and $3
  union all
  select xmin as revision, * from services
  where monitor_id = $1 and status = 'in_progress' and date not between $2 and $3`;

const LISTED_REJECTIONS = `
  select * from rejected_ops
  where monitor_id = $1
    and (created_at between $4 and $5 or service_id in (select id::text from listed_services))`;

const EARLIEST_DATE = 'select min(date) from services where monitor_id = $1';

function getScopeValues({ monitorId, from, to, startInstant, endInstant }) {
  return [monitorId, from, to, startInstant, endInstant];
}

/** Runs `callback(client)` in a transaction whose statements all see the same snapshot. */
export function runSnapshotTransaction(pool, callback) {
  return runTransaction(pool, callback, 'begin isolation level repeatable read read only');
}

const selectServices = defineStatement(
  'select_listed_services',
  `select ${SERVICE_COLUMNS} from (${LISTED_SERVICES}) as listed_services order by date, id`,
);

/** Lists the monitor's services from `from` to `to`, and the one in progress whatever its date. */
export function listServices(client, { monitorId, from, to }) {
  return selectServices(client, [monitorId, from, to]);
}

// Services of one route are adjacent, so that their stops repeat within gzip's 32 KB window.
const selectConfirmations = defineStatement(
  'select_listed_confirmations',
  `select ${CONFIRMATION_COLUMNS}
   from (select id as service_id, route_id from services where id = any ($1)) as service
   join confirmations using (service_id)
   where service_id = any ($1)
   order by route_id, confirmed_at, id`,
);

export function listConfirmations(client, serviceIds) {
  return selectConfirmations(client, [serviceIds]);
}

const selectStudents = defineStatement(
  'select_listed_students',
  `select id, full_name as "fullName", grade, school_name as "schoolName", qr_token as "qrToken",
     active,
     (select coalesce(json_agg(
        json_build_object('id', id, 'name', name, 'relation', relation, 'phone', phone)
        order by contact_order, id), '[]')
      from guardians where student_id = students.id) as guardians
   from students where id = any ($1) order by id`,
);

export function listStudents(client, studentIds) {
  return selectStudents(client, [studentIds]);
}

const selectRejections = defineStatement(
  'select_listed_rejections',
  `with listed_services as (${LISTED_SERVICES})
   select id, type, created_at as "createdAt", payload, reason, voided
   from (${LISTED_REJECTIONS}) as rejection order by created_at, id`,
);

export function listRejections(client, scope) {
  return selectRejections(client, getScopeValues(scope));
}

const selectSummary = defineStatement(
  'select_assignments_summary',
  `with listed_services as (${LISTED_SERVICES})
   select earliest_date as "earliestDate", md5(concat_ws(';', earliest_date,
     (select string_agg(id::text || revision::text, ',' order by id) from listed_services),
     (select string_agg(xmin::text, ',' order by id)
      from routes where id = any (array(select route_id from listed_services))),
     (select string_agg(xmin::text, ',' order by id) from students where id = any ($6)),
     (select string_agg(concat(id, type, created_at, payload, reason, voided), ',' order by id)
      from (${LISTED_REJECTIONS}) as rejection))) as fingerprint
   from (${EARLIEST_DATE}) as first_service (earliest_date)`,
);

/**
 * Returns `{ earliestDate, fingerprint }`. `fingerprint` hashes the revisions of all rows from which
 * the reply for `scope` was built, given the `studentIds` that it listed. It changes whenever the
 * reply does, and may also change when the reply does not.
 */
export async function readSummary(client, scope, studentIds) {
  const [summary] = await selectSummary(client, [...getScopeValues(scope), studentIds]);
  return summary;
}
