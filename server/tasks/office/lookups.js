import { createNameMatcher } from '../../../domain/nameSearch.js';
import { selectMonitorByUsername } from '../../sql/office/monitors.js';
import { selectSchoolNames, selectStudents } from '../../sql/office/students.js';
import { UserError } from '../../userError.js';
import { getNameKey } from '../import/cellText.js';
import { quoteValue } from '../import/faultList.js';
import { loadRoutesByKey } from '../import/routeLookup.js';

// Each function returns what an argument names, or throws a UserError.

const MAX_SUGGESTIONS = 6;

function createUnknownNameError(noun, name, knownNames) {
  const suggestions = knownNames.filter(createNameMatcher(name)).slice(0, MAX_SUGGESTIONS);
  const hint = suggestions.length > 0 ? ` Similar: ${suggestions.map(quoteValue).join(', ')}.` : '';
  return new UserError(`There is no ${noun} ${quoteValue(name)}.${hint}`);
}

export async function requireRoute(client, routeName) {
  const routesByKey = await loadRoutesByKey(client);
  const route = routesByKey.get(getNameKey(routeName));
  if (route) return route;
  const knownNames = [...routesByKey.values()].map(({ name }) => name);
  throw createUnknownNameError('route', routeName, knownNames);
}

/** Returns every stored spelling of `schoolName`. */
export async function requireSchoolNames(client, schoolName) {
  const knownNames = await selectSchoolNames(client);
  const names = knownNames.filter((name) => getNameKey(name) === getNameKey(schoolName));
  if (names.length === 0) throw createUnknownNameError('school', schoolName, knownNames);
  return names;
}

export async function requireMonitor(client, username) {
  const monitor = await selectMonitorByUsername(client, getNameKey(username));
  if (monitor) return monitor;
  throw new UserError(`No monitor has the username ${quoteValue(username)}. See "monitor list".`);
}

export async function requireStudent(client, studentId) {
  const [student] = await selectStudents(client, [studentId.trim()]);
  if (!student) {
    throw new UserError(
      `No student has the id ${quoteValue(studentId)}. Leading zeros count; see "student find".`,
    );
  }
  if (student.isErased) throw new UserError(`Student ${quoteValue(studentId)} was erased.`);
  return student;
}
