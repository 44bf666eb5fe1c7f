export async function selectStudents(client, studentIds) {
  const { rows } = await client.query(
    `select id, full_name as "fullName", grade, school_name as "schoolName", active,
       erased_at is not null as "isErased"
     from students where id = any($1) order by id`,
    [studentIds],
  );
  return rows;
}

export async function selectStudentNames(client) {
  const { rows } = await client.query(
    'select id, full_name as "fullName" from students order by id',
  );
  return rows;
}

export async function selectSchoolNames(client) {
  const { rows } = await client.query('select distinct school_name from students order by 1');
  return rows.map((row) => row.school_name);
}

/** Returns the active students that pass the given filters, each with one route, a pickup if any. */
export async function selectCards(client, { routeId, schoolNames, studentId }) {
  const { rows } = await client.query(
    `select distinct on (students.id) students.id, full_name as "fullName", grade,
       students.school_name as "schoolName", qr_token as "qrToken",
       coalesce(routes.name, '') as "routeName", coalesce(stop_order, 0) as "stopOrder",
       stops.name as "stopName"
     from students
     left join route_students on student_id = students.id
     left join routes on routes.id = route_students.route_id
     left join stops on stops.id = stop_id
     where active
       and ($1::uuid is null or routes.id = $1)
       and ($2::text[] is null or students.school_name = any($2))
       and ($3::text is null or students.id = $3)
     order by students.id, routes.type = 'dropoff', routes.name`,
    [routeId, schoolNames, studentId],
  );
  return rows;
}

export async function replaceQrToken(client, studentId) {
  await client.query('update students set qr_token = default where id = $1', [studentId]);
}

export async function updateStudentActive(client, studentId, isActive) {
  await client.query('update students set active = $2 where id = $1', [studentId, isActive]);
}

export async function blankStudent(client, studentId) {
  await client.query(
    `update students
     set full_name = null, qr_token = null, grade = '', school_name = '', active = false,
       erased_at = now()
     where id = $1`,
    [studentId],
  );
  await client.query('delete from guardians where student_id = $1', [studentId]);
  await client.query('delete from route_students where student_id = $1', [studentId]);
}
