import bcrypt from 'bcrypt';
import { applyServiceDefaults } from '../../dev/fakeApi/store.js';

const BCRYPT_COST = 10;
const hashesByPassword = new Map();

function hashPassword(password) {
  if (!hashesByPassword.has(password)) {
    hashesByPassword.set(password, bcrypt.hashSync(password, bcrypt.genSaltSync(BCRYPT_COST, 'a')));
  }
  return hashesByPassword.get(password);
}

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts `rows`, whose property names are the camel-case names of columns of `tableName`. */
export async function insertRows(pool, tableName, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]).map((key) => ({ key, name: toSnakeCase(key) }));
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])),
  );
  const columnList = columns.map(({ name }) => name).join(', ');
  await pool.query(
    `insert into ${tableName} (${columnList})
     select ${columnList} from json_populate_recordset(null::${tableName}, $1)`,
    [JSON.stringify(records)],
  );
}

/** Inserts a district of the shape that `buildDistrict` returns. */
export async function loadDistrict(pool, { monitors, drivers, routes, students, services }) {
  const driverIdsByCode = new Map(drivers.map(({ code, id }) => [code, id]));
  const stops = routes.flatMap((route) =>
    route.stops.map((stop) => ({ ...stop, routeId: route.id })),
  );
  const rowsByTableName = {
    auth_users: monitors.map(({ id, username, email, password }) => ({
      id,
      username,
      email,
      passwordHash: hashPassword(password),
    })),
    monitors: monitors.map(({ id, fullName, phone, active = true }) => ({
      id,
      authUserId: id,
      fullName,
      phone,
      active,
    })),
    drivers,
    routes: routes.map(({ stops, driverCode, ...route }) => ({
      ...route,
      driverId: driverIdsByCode.get(driverCode),
    })),
    stops: stops.map(({ order, studentIds, ...stop }) => ({ ...stop, stopOrder: order })),
    students: students.map(({ guardians, ...student }) => student),
    guardians: students.flatMap(({ id: studentId, guardians }) =>
      guardians.map((guardian, index) => ({ ...guardian, studentId, contactOrder: index + 1 })),
    ),
    route_students: stops.flatMap(({ id: stopId, routeId, studentIds }) =>
      studentIds.map((studentId) => ({ routeId, studentId, stopId })),
    ),
    services: services.map(applyServiceDefaults),
  };
  for (const [tableName, rows] of Object.entries(rowsByTableName)) {
    await insertRows(pool, tableName, rows);
  }
}
