import { CONFIRMATION_COLUMNS, SERVICE_COLUMNS } from './columns.js';
import { defineStatement, toJsonArray } from './statement.js';

/** Returns the query behind `listServices`. The arguments are SQL expressions. */
export function buildListedServicesQuery(monitorId, from, to) {
  return `
    select xmin as revision, * from services
    where monitor_id = ${monitorId} and date between ${from} and ${to}
    union all
    select xmin as revision, * from services
    where monitor_id = ${monitorId} and status = 'in_progress' and date not between ${from} and ${to}`;
}

const selectServices = defineStatement(
  'select_listed_services',
  `select ${SERVICE_COLUMNS} from (${buildListedServicesQuery('$1', '$2', '$3')}) as service
   order by date, id`,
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

const GUARDIANS = `
  select id, name, relation, phone from guardians where student_id = students.id
  order by contact_order, id`;

const selectStudents = defineStatement(
  'select_listed_students',
  `select id, full_name as "fullName", grade, school_name as "schoolName", qr_token as "qrToken",
     active, ${toJsonArray(GUARDIANS)} as guardians
   from students where id = any ($1) order by id`,
);

export function listStudents(client, studentIds) {
  return selectStudents(client, [studentIds]);
}
