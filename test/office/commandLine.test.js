import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import { buildProgram } from '../../server/cli/program.js';
import { createTestDatabase } from '../support/database.js';
import {
  createAdminCommand,
  createTemporaryDirectory,
  PROJECT_ROOT,
  runProgram,
  writeTemporaryFile,
} from './adminCommand.js';
import { buildCsv, createImportFixture, SAMPLE_LINES } from './importFixture.js';

async function createDatabaseUrl(testContext, options) {
  const { url, drop } = await createTestDatabase(options);
  testContext.after(drop);
  return url;
}

async function runThroughNpm(testContext, commandArguments, cwd) {
  const settings = {
    DATABASE_URL: await createDatabaseUrl(testContext),
    npm_config_update_notifier: 'false',
  };
  const npmArguments = ['--prefix', PROJECT_ROOT, 'run', 'admin', '--', ...commandArguments];
  return runProgram('npm', npmArguments, settings, cwd);
}

function listCommands(command) {
  return [command, ...command.commands.flatMap(listCommands)];
}

test('every command has a description for --help', () => {
  const undescribed = listCommands(buildProgram()).filter((command) => !command.description());
  assert.deepEqual(undescribed, []);
});

test('--help needs no settings', async () => {
  const { expectSuccess } = createAdminCommand({ DATABASE_URL: '', TIME_ZONE: '' });
  assert.match(await expectSuccess('import', '--help'), /riders: route, stop_order, student_id/);
});

test('a missing DATABASE_URL gives one sentence', async () => {
  const { expectRefusal } = createAdminCommand({ DATABASE_URL: '' });
  assert.match(await expectRefusal('monitor', 'list'), /^DATABASE_URL is not set: .*\n$/);
});

test('a missing TIME_ZONE gives one sentence', async (t) => {
  const settings = { DATABASE_URL: await createDatabaseUrl(t), TIME_ZONE: '' };
  const message = await createAdminCommand(settings).expectRefusal('monitor', 'list');
  assert.match(message, /^TIME_ZONE is not set: .*\n$/);
});

test('an unreachable database gives one sentence', async (t) => {
  const socketDirectory = encodeURIComponent(await createTemporaryDirectory(t));
  const { expectRefusal } = createAdminCommand({ DATABASE_URL: `postgres://${socketDirectory}/x` });
  assert.match(await expectRefusal('report', '--date', 'today'), /^Cannot connect .*\n$/);
});

test('an unmigrated database gives one sentence', async (t) => {
  const settings = { DATABASE_URL: await createDatabaseUrl(t, { isMigrated: false }) };
  const message = await createAdminCommand(settings).expectRefusal('monitor', 'list');
  assert.match(message, /^.*npm run migrate.*\n$/);
});

test('refuses an ambiguous --date', async (t) => {
  const { expectRefusal } = await createImportFixture(t);
  assert.match(await expectRefusal('report', '--date', '03/04/2027'), /could mean/);
});

test('escapes control characters in a stored name', async (t) => {
  const { pool, expectSuccess } = await createImportFixture(t);
  await pool.query(`select create_monitor('eve', $1)`, ['Eve\x1b[2J\nAdmin']);
  assert.match(await expectSuccess('monitor', 'list'), /Eve\\u001b\[2J\\u000aAdmin/);
});

test('escapes control characters that a refusal quotes', async (t) => {
  const { expectRefusal } = await createImportFixture(t);
  assert.match(await expectRefusal('monitor', 'reset', '\x1b[2J'), /"\\u001b\[2J"/);
});

test("report --out writes the CSV without npm's banner", async (t) => {
  const path = await writeTemporaryFile(t, '');
  await runThroughNpm(t, ['report', '--date', 'today', '--out', path]);
  assert.match(await readFile(path, 'utf8'), /^date,route,[\w,]+\n$/);
});

test("resolves a relative path against the directory of the user's shell", async (t) => {
  const path = await writeTemporaryFile(t, buildCsv('routes', SAMPLE_LINES.routes));
  const { stdout } = await runThroughNpm(t, ['import', 'routes', basename(path)], dirname(path));
  assert.match(stdout, /stops: 3 added/);
});
