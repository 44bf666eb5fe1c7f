import { readSetting } from '../settings.js';
import { findStudents } from '../tasks/office/findStudents.js';
import { eraseStudent, reissueCard, setStudentActive } from '../tasks/office/students.js';
import { createDateOption, parseDateOption } from './dates.js';
import { runWithDatabase } from './environment.js';
import { printLine, printNote } from './output.js';
import { describeStudentDay } from './studentDayText.js';

async function runFind(words, options) {
  const day = { date: parseDateOption(options.date), timeZone: readSetting('TIME_ZONE') };
  const { students, matchCount } = await runWithDatabase((pool) =>
    findStudents(pool, words.join(' '), day),
  );
  for (const [index, student] of students.entries()) {
    if (index > 0) printLine('');
    describeStudentDay(student, day).forEach(printLine);
  }
  if (matchCount > students.length) {
    printNote(
      `Only ${students.length} of ${matchCount} matches are shown. Give more of the name, or the id.`,
    );
  }
}

async function runReissue(studentId) {
  const { id, fullName } = await runWithDatabase((pool) => reissueCard(pool, studentId));
  printLine(`${fullName} (${id}) has a new code. Print the new card with "cards --student".`);
}

async function runDeactivate(studentId) {
  const student = await runWithDatabase((pool) => setStudentActive(pool, studentId, false));
  printLine(`Deactivated ${student.fullName} (${student.id}).`);
}

async function runActivate(studentId) {
  const student = await runWithDatabase((pool) => setStudentActive(pool, studentId, true));
  printLine(`Activated ${student.fullName} (${student.id}).`);
}

async function runErase(studentId, { yes }) {
  await runWithDatabase((pool) => eraseStudent(pool, studentId, { isConfirmed: yes }));
  printLine(`Erased student ${studentId}.`);
}

export function addStudentCommands(program) {
  const student = program.command('student').description('look up or change one student');
  student
    .command('find <text...>')
    .description("show a student's services and records on one day, by name or id")
    .addOption(createDateOption().default('today'))
    .action(runFind);
  student
    .command('reissue <student_id>')
    .description("replace a lost card's code")
    .action(runReissue);
  student
    .command('deactivate <student_id>')
    .description("take a student off the monitors' lists")
    .action(runDeactivate);
  student
    .command('activate <student_id>')
    .description("put a student back on the monitors' lists")
    .action(runActivate);
  student
    .command('erase <student_id>')
    .description("remove a student's name, card and guardians permanently")
    .option('--yes', 'confirm, since this cannot be undone')
    .action(runErase);
}
