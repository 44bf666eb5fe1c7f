import { stageRows, upsertRows } from './staging.js';

const STUDENT_COLUMN_TYPES = {
  line: 'integer',
  id: 'text',
  full_name: 'text',
  grade: 'text',
  school_name: 'text',
  qr_token: 'text',
};

const GUARDIAN_COLUMN_TYPES = {
  student_id: 'text',
  contact_order: 'integer',
  name: 'text',
  relation: 'text',
  phone: 'text',
};

const NEW_STUDENTS = `
  select * from staged_students
  where not exists (select from students where students.id = staged_students.id)`;

export async function stageStudents(client, students, guardians, onProgress) {
  await stageRows(client, 'students', STUDENT_COLUMN_TYPES, students, onProgress);
  await stageRows(client, 'guardians', GUARDIAN_COLUMN_TYPES, guardians, onProgress);
}

/** Removes erased students and their guardians from the staged rows. Returns `{ line, id }`. */
export async function unstageErasedStudents(client) {
  const { rows } = await client.query(
    `with erased as (
       delete from staged_students using students
       where students.id = staged_students.id and students.erased_at is not null
       returning line, students.id
     ), erased_guardians as (
       delete from staged_guardians where student_id in (select id from erased)
     )
     select line, id from erased order by line`,
  );
  return rows;
}

/** Lists new students whose token belongs to a stored student or to one on an earlier line. */
export async function selectTokenConflicts(client, limit) {
  const { rows } = await client.query(
    `select line, "ownerId" from (
       select new_student.line, new_student.id, coalesce(
         students.id,
         first_value(new_student.id) over (partition by new_student.qr_token order by line)
       ) as "ownerId"
       from (${NEW_STUDENTS}) as new_student left join students using (qr_token)
       where new_student.qr_token is not null
     ) as token
     where "ownerId" <> id order by line limit $1`,
    [limit],
  );
  return rows;
}

/**
 * Lists new students who equal a stored student in name and, but for leading zeros, in id. A file
 * that lists both ids states that they are two students.
 */
export async function selectRenumberedStudents(client, limit) {
  const { rows } = await client.query(
    `select new_student.line, new_student.id, students.id as "storedId"
     from (${NEW_STUDENTS}) as new_student
     join students on ltrim(students.id, '0') = ltrim(new_student.id, '0')
       and students.full_name = new_student.full_name
     where not exists (select from staged_students where staged_students.id = students.id)
     order by line limit $1`,
    [limit],
  );
  return rows;
}

export async function saveStagedStudents(client) {
  const counts = await upsertRows(client, {
    table: 'students',
    source: `(
      select id, full_name, grade, school_name, coalesce(qr_token, generate_qr_token()) as qr_token
      from staged_students)`,
    keyColumns: ['id'],
    valueColumns: ['full_name', 'grade', 'school_name'],
    insertOnlyColumns: ['qr_token'],
  });
  return { ...counts, removed: 0 };
}

export async function saveStagedGuardians(client) {
  // Guardians that were inserted in the console may share a contact_order; one of them is kept.
  const deleted = await client.query(
    `delete from guardians where id in (
       select id from guardians where student_id in (select id from staged_students)
       except
       select distinct on (student_id, contact_order) id
       from guardians join staged_guardians using (student_id, contact_order))`,
  );
  const counts = await upsertRows(client, {
    table: 'guardians',
    source: 'staged_guardians',
    keyColumns: ['student_id', 'contact_order'],
    valueColumns: ['name', 'relation', 'phone'],
  });
  return { ...counts, removed: deleted.rowCount };
}
