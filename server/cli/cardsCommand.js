import { Option } from 'commander';
import { UserError } from '../userError.js';
import { resolveUserPath, runWithDatabase } from './environment.js';
import { formatQuantity, printLine, printNote, showProgress } from './output.js';

async function runCards({ route, school, student, out, paper, font }) {
  if ([route, school, student].filter((value) => value !== undefined).length !== 1) {
    throw new UserError('Give one of --route NAME, --school NAME and --student ID.');
  }
  // Imported on demand, so that the other commands start without loading the PDF libraries.
  const { writeCards } = await import('../tasks/office/cards.js');
  const outputPath = resolveUserPath(out);
  const { cardCount, omissions } = await runWithDatabase((pool) =>
    writeCards(pool, {
      routeName: route,
      schoolName: school,
      studentId: student,
      outputPath,
      paperSize: paper,
      fallbackFontPath: font && resolveUserPath(font),
      onProgress: showProgress,
    }),
  );
  printLine(`Wrote ${formatQuantity(cardCount, 'card')} to ${outputPath}`);
  for (const { studentId, text } of omissions) {
    printNote(`The card of student ${studentId} has a blank line in place of "${text}".`);
  }
  if (omissions.length > 0) {
    printNote('The font cannot print that text. Write it in by hand, or give --font FILE.');
  }
}

export function addCardsCommand(program) {
  program
    .command('cards')
    .description('write a PDF of QR cards to print')
    .option('--route <name>', "cards for this route's riders")
    .option('--school <name>', "cards for this school's students")
    .option('--student <student_id>', "one student's card")
    .requiredOption('--out <file.pdf>', 'the file to write')
    .addOption(
      new Option('--paper <size>', 'paper size').choices(['letter', 'a4']).default('letter'),
    )
    .option('--font <file>', 'a .ttf or .otf font for names that the built-in font cannot print')
    .action(runCards);
}
