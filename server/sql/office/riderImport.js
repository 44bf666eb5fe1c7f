import { stageRows, upsertRows } from './staging.js';

const RIDER_COLUMN_TYPES = {
  line: 'integer',
  route_id: 'uuid',
  student_id: 'text',
  stop_order: 'integer',
};

export function stageRiders(client, riders, onProgress) {
  return stageRows(client, 'riders', RIDER_COLUMN_TYPES, riders, onProgress);
}

/** Lists the staged riders whose stop or student does not exist. */
export async function selectUnresolvedRiders(client, limit) {
  const { rows } = await client.query(
    `select line, routes.name as "routeName", stop_order as "stopOrder", student_id as "studentId",
       stops.id is not null as "hasStop", students.id is not null as "hasStudent"
     from staged_riders
     left join stops using (route_id, stop_order)
     left join students on students.id = student_id
     join routes on routes.id = route_id
     where stops.id is null or students.id is null
     order by line limit $1`,
    [limit],
  );
  return rows;
}

/** Removes erased students from the staged riders. Returns `{ line, id }`. */
export async function unstageErasedRiders(client) {
  const { rows } = await client.query(
    `with erased as (
       delete from staged_riders using students
       where students.id = student_id and students.erased_at is not null
       returning line, students.id
     )
     select line, id from erased order by line`,
  );
  return rows;
}

export async function saveStagedRiders(client, routeIds) {
  const deleted = await client.query(
    `delete from route_students as stored
     where route_id = any($1)
       and not exists (
         select from staged_riders as staged
         where (staged.route_id, staged.student_id) = (stored.route_id, stored.student_id))`,
    [routeIds],
  );
  const counts = await upsertRows(client, {
    table: 'route_students',
    source: `(
      select route_id, student_id, stops.id as stop_id
      from staged_riders join stops using (route_id, stop_order))`,
    keyColumns: ['route_id', 'student_id'],
    valueColumns: ['stop_id'],
  });
  return { ...counts, removed: deleted.rowCount };
}
