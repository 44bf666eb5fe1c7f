import { blankStudent, replaceQrToken, updateStudentActive } from '../../sql/office/students.js';
import { runOfficeTransaction } from '../../sql/office/transactions.js';
import { UserError } from '../../userError.js';
import { requireStudent } from './lookups.js';

/** Runs `applyChange(client, student)`, and returns the student as it was before. */
function changeStudent(pool, studentId, applyChange) {
  return runOfficeTransaction(pool, async (client) => {
    const student = await requireStudent(client, studentId);
    await applyChange(client, student);
    return student;
  });
}

export function reissueCard(pool, studentId) {
  return changeStudent(pool, studentId, (client, { id }) => replaceQrToken(client, id));
}

export function setStudentActive(pool, studentId, isActive) {
  return changeStudent(pool, studentId, (client, { id }) =>
    updateStudentActive(client, id, isActive),
  );
}

/** Removes all of a student's data except the id and the records that past totals count. */
export function eraseStudent(pool, studentId, { isConfirmed }) {
  return changeStudent(pool, studentId, (client, { id, fullName }) => {
    if (!isConfirmed) {
      throw new UserError(`Erasing ${fullName} (${id}) cannot be undone. Add --yes to go ahead.`);
    }
    return blankStudent(client, id);
  });
}
