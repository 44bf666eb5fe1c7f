import { Argument } from 'commander';
import { readSetting } from '../settings.js';
import { quoteValue } from '../tasks/import/faultList.js';
import { getImportFormat, IMPORT_KINDS, importFile } from '../tasks/import/importFile.js';
import { resolveUserPath, runWithDatabase } from './environment.js';
import { printLine, printNote, showProgress } from './output.js';

const MAX_LISTED_SKIPS = 20;

function describeColumns(kind) {
  const { schemas, optionalColumns } = getImportFormat(kind);
  const names = Object.keys(schemas).map((name) =>
    optionalColumns.includes(name) ? `[${name}]` : name,
  );
  return `  ${kind}: ${names.join(', ')}`;
}

function printSkipped(skipped, isVerbose) {
  if (skipped.length === 0) return;
  const listed = isVerbose ? skipped : skipped.slice(0, MAX_LISTED_SKIPS);
  printLine(`${skipped.length} skipped:`);
  for (const { line, reason } of listed) printLine(`  Line ${line}: ${reason}.`);
  if (listed.length < skipped.length) printLine('  Add --verbose to list them all.');
}

async function runImport(kind, file, { dryRun, verbose }) {
  const { counts, skipped, ignoredHeadings } = await runWithDatabase((pool) =>
    importFile(pool, {
      kind,
      path: resolveUserPath(file),
      phoneRegion: readSetting('PHONE_REGION'),
      isDryRun: dryRun,
      onProgress: showProgress,
    }),
  );
  if (ignoredHeadings.length > 0) {
    printNote(`Ignored columns: ${ignoredHeadings.map(quoteValue).join(', ')}.`);
  }
  for (const [name, { added, changed, removed }] of Object.entries(counts)) {
    printLine(`${name}: ${added} added, ${changed} changed, ${removed} removed`);
  }
  printSkipped(skipped, verbose);
  if (dryRun) printLine('This was a dry run: nothing was saved.');
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('load one CSV file, all or nothing')
    .addArgument(new Argument('<kind>', 'what the file lists').choices(IMPORT_KINDS))
    .argument('<file>', 'a UTF-8 CSV file with a header')
    .option('--dry-run', 'check the file and count the changes without saving them')
    .option('--verbose', `list every skipped row, not only the first ${MAX_LISTED_SKIPS}`)
    .addHelpText('after', () => `\nColumns:\n${IMPORT_KINDS.map(describeColumns).join('\n')}`)
    .action(runImport);
}
