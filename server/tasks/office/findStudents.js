import { createNameMatcher } from '../../../domain/nameSearch.js';
import { selectStudentNames, selectStudents } from '../../sql/office/students.js';
import { runSnapshotTransaction } from '../../sql/pool.js';
import { UserError } from '../../userError.js';
import { cleanText } from '../import/cellText.js';
import { quoteValue } from '../import/faultList.js';
import { iterateDayRosters } from './dayRosters.js';

const MAX_LISTED_STUDENTS = 20;

function getIdKey(studentId) {
  return studentId.toLowerCase().replace(/^0+/, '');
}

function matchStudents(students, query) {
  const exactMatch = students.find(({ id }) => id === query);
  if (exactMatch) return [exactMatch];
  const matchesName = createNameMatcher(query);
  const queryIdKey = getIdKey(query);
  return students.filter(
    ({ id, fullName }) => getIdKey(id) === queryIdKey || (fullName && matchesName(fullName)),
  );
}

function getScheduledTime({ entry }) {
  return entry.assignedStop?.scheduledTime ?? '';
}

/**
 * Finds students by id or name. Returns `{ students, matchCount }`, where `students` is the first
 * matches, each with its `rides` (`{ service, entry }`) on `day` in timetable order.
 */
export function findStudents(pool, text, day) {
  return runSnapshotTransaction(pool, async (client) => {
    const query = cleanText(text);
    const matches = query ? matchStudents(await selectStudentNames(client), query) : [];
    if (matches.length === 0) throw new UserError(`No student matches ${quoteValue(text)}.`);
    const studentIds = matches.slice(0, MAX_LISTED_STUDENTS).map(({ id }) => id);

    const rides = [];
    for await (const { service, entries } of iterateDayRosters(client, day, studentIds)) {
      rides.push(...entries.map((entry) => ({ service, entry })));
    }
    rides.sort((first, second) => getScheduledTime(first).localeCompare(getScheduledTime(second)));

    const students = (await selectStudents(client, studentIds)).map((student) => ({
      ...student,
      rides: rides.filter(({ entry }) => entry.studentId === student.id),
    }));
    return { students, matchCount: matches.length };
  });
}
