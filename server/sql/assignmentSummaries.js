import { buildListedServicesQuery } from './assignments.js';
import { formatInstantColumn } from './columns.js';
import { defineStatement, toJsonArray } from './statement.js';

const REJECTIONS = `
  select id, type, ${formatInstantColumn('created_at')} as "createdAt", payload, reason, voided
  from rejected_ops
  where monitor_id = "monitorId" and (created_at between "startInstant" and "endInstant"
    or service_id in (select id::text from listed_services))
  order by created_at, id`;

// Triggers change a row's revision (xmin) when its confirmations, stops, riders or guardians change.
const REVISIONS = `concat(
  array(select id::text || revision::text from listed_services order by listed_services.id),
  array(select xmin from routes
    where id = any (array(select route_id from listed_services)) order by id),
  array(select xmin from students where id = any ("studentIds") order by id))`;

const selectSummaries = defineStatement(
  'select_assignment_summaries',
  `select summary.*
   from json_array_elements($1) with ordinality as input (scope_json, scope_index),
     json_to_record(scope_json) as scope ("monitorId" uuid, "from" date, "to" date,
       "startInstant" timestamptz, "endInstant" timestamptz, "studentIds" text[]),
     lateral (
       with listed_services as (
         select id, route_id, revision
         from (${buildListedServicesQuery('"monitorId"', '"from"', '"to"')}) as service),
       fields as materialized (
         select (select min(date) from services where monitor_id = "monitorId") as "earliestDate",
           ${toJsonArray(REJECTIONS)} as rejections)
       select *, md5(concat("earliestDate", rejections, ${REVISIONS})) as fingerprint from fields
     ) as summary
   order by scope_index`,
);

/**
 * Returns `{ earliestDate, rejections, fingerprint }` for each of `scopes`, which are `{ monitorId,
 * from, to, startInstant, endInstant, studentIds }`. The fingerprint of a reply that listed
 * `studentIds` changes whenever the reply does, and may also change when it does not.
 */
export function readSummaries(client, scopes) {
  return selectSummaries(client, [JSON.stringify(scopes)]);
}
