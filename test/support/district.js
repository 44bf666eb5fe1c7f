const SCHOOL_NAME = 'Alder Street School';
const STOP_NAMES = ['Birch Lane', 'Canal Bridge', 'Foundry Square', 'Quarry Road'];
const FIRST_NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Femi', 'Gus', 'Hana', 'Ivo', 'June'];
// prettier-ignore
const LAST_NAMES = [
  'Abara', 'Brandt', 'Costa', 'Dunne', 'Ekström', 'Farouk', 'Greer', 'Huang', 'Ibáñez', 'Joshi', 'Kerr',
];
const OTHER_ROUTE_STUDENT_COUNT = 4;

// The stop index of each student, repeating: three of every eight wait at the first stop.
const STOP_INDEX_CYCLE = [0, 0, 0, 1, 1, 2, 2, 3];

const ID_PREFIXES = {
  monitor: 'a',
  driver: 'b',
  route: 'c',
  stop: 'd',
  guardian: 'e',
  service: 'f',
};

function padNumber(number, length) {
  return String(number).padStart(length, '0');
}

function buildId(entityName, number) {
  return `${ID_PREFIXES[entityName]}0000000-0000-4000-8000-${padNumber(number, 12)}`;
}

function buildMonitor(number, username, fullName) {
  return {
    id: buildId('monitor', number),
    username,
    email: `${username}@example.com`,
    password: `${username}-test-password`,
    fullName,
    phone: `+1202555${padNumber(100 + number, 4)}`,
  };
}

// The name lists have coprime lengths, so the first 110 full names are distinct.
function buildStudent(index, hasGuardian) {
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  const guardian = {
    id: buildId('guardian', index + 1),
    name: `Robin ${lastName}`,
    relation: index % 2 === 0 ? 'Mother' : 'Father',
    phone: `+1617555${padNumber(100 + index, 4)}`,
  };
  return {
    id: padNumber(index + 1, 5),
    fullName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${lastName}`,
    grade: String((index % 5) + 1),
    schoolName: SCHOOL_NAME,
    qrToken: `test-qr-token-${padNumber(index + 1, 6)}`,
    active: true,
    guardians: hasGuardian ? [guardian] : [],
  };
}

function buildRoute(number, { name, type, driverCode, students }) {
  const stops = STOP_NAMES.map((stopName, stopIndex) => ({
    id: buildId('stop', number * 100 + stopIndex + 1),
    order: stopIndex + 1,
    name: stopName,
    lat: (4230 + stopIndex) / 100,
    lng: (-7110 + stopIndex * stopIndex) / 100,
    scheduledTime: `${type === 'pickup' ? '07' : '15'}:${10 + stopIndex * 5}`,
    studentIds: students
      .filter((_, index) => STOP_INDEX_CYCLE[index % STOP_INDEX_CYCLE.length] === stopIndex)
      .map((student) => student.id),
  }));
  return { id: buildId('route', number), name, type, schoolName: SCHOOL_NAME, driverCode, stops };
}

/**
 * Builds a deterministic district: `{ today, monitors, drivers, routes, students, services }`.
 *
 * `routes[0]` (pickup) and `routes[1]` (drop-off) belong to driver AB12 and carry the first
 * `studentCount` students, the last of whom has no guardian. `routes[2]` (pickup, driver CD34)
 * carries four other students. `services[i]` runs `routes[i]` today: the first two with
 * `monitors[0]`, the third with `monitors[1]`.
 *
 * @param extraServices Elements `{ date, routeIndex = 0, monitorIndex = 0 }`, optionally with other
 *   service fields such as `status` and `endedAt`. They become `services[3]` onwards.
 */
export function buildDistrict({ today, studentCount = 8, extraServices = [] }) {
  const monitors = [
    buildMonitor(1, 'mreyes', 'Marta Reyes'),
    buildMonitor(2, 'tokoro', 'Tom Okoro'),
  ];
  const drivers = [
    { id: buildId('driver', 1), code: 'AB12', fullName: 'Lena Voss' },
    { id: buildId('driver', 2), code: 'CD34', fullName: 'Omar Pike' },
  ];
  const students = Array.from({ length: studentCount + OTHER_ROUTE_STUDENT_COUNT }, (_, index) =>
    buildStudent(index, index !== studentCount - 1),
  );
  const riders = students.slice(0, studentCount);
  const otherRiders = students.slice(studentCount);
  const routes = [
    { name: 'Harbor AM', type: 'pickup', driverCode: 'AB12', students: riders },
    { name: 'Harbor PM', type: 'dropoff', driverCode: 'AB12', students: riders },
    { name: 'Summit AM', type: 'pickup', driverCode: 'CD34', students: otherRiders },
  ].map((route, index) => buildRoute(index + 1, route));

  const services = [
    { routeIndex: 0 },
    { routeIndex: 1 },
    { routeIndex: 2, monitorIndex: 1 },
    ...extraServices,
  ].map(({ routeIndex = 0, monitorIndex = 0, ...fields }, index) => ({
    id: buildId('service', index + 1),
    routeId: routes[routeIndex].id,
    monitorId: monitors[monitorIndex].id,
    date: today,
    vehicleLabel: routeIndex === 2 ? 'Bus 31' : 'Bus 14',
    ...fields,
  }));
  return { today, monitors, drivers, routes, students, services };
}
