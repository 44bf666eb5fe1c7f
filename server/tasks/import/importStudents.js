import {
  saveStagedGuardians,
  saveStagedStudents,
  selectRenumberedStudents,
  selectTokenConflicts,
  stageStudents,
  unstageErasedStudents,
} from '../../sql/office/studentImport.js';
import {
  createPhoneSchema,
  createTextSchema,
  nameSchema,
  qrTokenSchema,
  studentIdSchema,
} from './cellSchemas.js';
import { quoteValue } from './faultList.js';
import { groupRows, mergeRows } from './rowGroups.js';

const REQUIRED_GUARDIAN_COLUMNS = ['guardian_name', 'guardian_phone'];

export function getStudentsFormat({ phoneRegion }) {
  const schemas = {
    student_id: studentIdSchema,
    name: nameSchema,
    grade: createTextSchema(40).optional(),
    school: nameSchema,
    guardian_name: nameSchema.optional(),
    guardian_relation: nameSchema.optional(),
    guardian_phone: createPhoneSchema(phoneRegion).optional(),
    qr_token: qrTokenSchema.optional(),
  };
  return { schemas, optionalColumns: ['qr_token'] };
}

function buildStudent(id, rows, faults) {
  const { line, name, grade, school, qr_token } = mergeRows(
    rows,
    ['name', 'grade', 'school', 'qr_token'],
    `student ${quoteValue(id)}`,
    faults,
  );
  return { line, id, full_name: name, grade: grade ?? '', school_name: school, qr_token };
}

function buildGuardians(rows, faults) {
  const guardianRows = rows.filter(
    (row) => row.guardian_name || row.guardian_relation || row.guardian_phone,
  );
  for (const row of guardianRows) {
    for (const column of REQUIRED_GUARDIAN_COLUMNS.filter((name) => !row[name])) {
      faults.add(row.line, column, 'it is empty. Fill it in, or empty all three guardian cells.');
    }
  }
  const duplicateRows = groupRows(guardianRows, (row) =>
    [row.guardian_name, row.guardian_relation, row.guardian_phone].join('\n'),
  );
  return [...duplicateRows.values()].map(([row], index) => ({
    student_id: row.student_id,
    contact_order: index + 1,
    name: row.guardian_name,
    relation: row.guardian_relation ?? '',
    phone: row.guardian_phone,
  }));
}

async function checkNewStudents(client, faults) {
  for (const { line, ownerId } of await selectTokenConflicts(client, faults.capacity)) {
    faults.add(
      line,
      'qr_token',
      `student ${quoteValue(ownerId)} has the same token. Empty the cell to get a new one.`,
    );
  }
  for (const { line, id, storedId } of await selectRenumberedStudents(client, faults.capacity)) {
    faults.add(
      line,
      'student_id',
      `${quoteValue(id)} has the same name as student ${quoteValue(storedId)} and differs only ` +
        'in leading zeros. Format the column as text and correct the id.',
    );
  }
}

/** Saves the students in `rows` and replaces their guardians. */
export async function importStudents(client, rows, { faults, onProgress }) {
  const groups = [...groupRows(rows, (row) => row.student_id)];
  const students = groups.map(([id, studentRows]) => buildStudent(id, studentRows, faults));
  const guardians = groups.flatMap(([, studentRows]) => buildGuardians(studentRows, faults));

  await stageStudents(client, students, guardians, onProgress);
  const erasedStudents = await unstageErasedStudents(client);
  await checkNewStudents(client, faults);
  faults.throwIfAny();

  const counts = {
    students: await saveStagedStudents(client),
    guardians: await saveStagedGuardians(client),
  };
  return { counts, skipped: erasedStudents.map(describeErasedStudent) };
}

/** Builds the `skipped` entry for a row that names an erased student. */
export function describeErasedStudent({ line, id }) {
  return { line, reason: `student ${quoteValue(id)} was erased` };
}
