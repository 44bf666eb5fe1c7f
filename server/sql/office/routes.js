import { stageRows, upsertRows } from './staging.js';

export async function selectRoutes(client) {
  const { rows } = await client.query('select id, name from routes order by name');
  return rows;
}

export async function selectStops(client, routeIds) {
  const { rows } = await client.query(
    `select id, route_id, stop_order, name, lat, lng,
       exists (select from route_students where stop_id = stops.id) as "hasRiders"
     from stops where route_id = any($1) order by stop_order`,
    [routeIds],
  );
  return rows;
}

export async function saveDrivers(client, drivers, onProgress) {
  await stageRows(client, 'drivers', { code: 'text', full_name: 'text' }, drivers, onProgress);
  const counts = await upsertRows(client, {
    table: 'drivers',
    source: 'staged_drivers',
    keyColumns: ['code'],
    valueColumns: ['full_name'],
  });
  return { ...counts, removed: 0 };
}

export async function saveRoutes(client, routes, onProgress) {
  const columnTypes = {
    id: 'uuid',
    name: 'text',
    type: 'text',
    school_name: 'text',
    driver_code: 'text',
  };
  await stageRows(client, 'routes', columnTypes, routes, onProgress);
  const counts = await upsertRows(client, {
    table: 'routes',
    source: `(
      select staged_routes.*, drivers.id as driver_id
      from staged_routes join drivers on drivers.code = staged_routes.driver_code)`,
    keyColumns: ['id'],
    valueColumns: ['name', 'type', 'school_name', 'driver_id'],
  });
  return { ...counts, removed: 0 };
}

export async function saveStops(client, stops, removedStopIds, onProgress) {
  const columnTypes = {
    id: 'uuid',
    route_id: 'uuid',
    stop_order: 'integer',
    name: 'text',
    lat: 'float8',
    lng: 'float8',
    scheduled_time: 'time',
  };
  await stageRows(client, 'stops', columnTypes, stops, onProgress);
  const deleted = await client.query('delete from stops where id = any($1)', [removedStopIds]);
  const counts = await upsertRows(client, {
    table: 'stops',
    source: 'staged_stops',
    keyColumns: ['route_id', 'id'],
    valueColumns: ['stop_order', 'name', 'lat', 'lng', 'scheduled_time'],
  });
  return { ...counts, removed: deleted.rowCount };
}
