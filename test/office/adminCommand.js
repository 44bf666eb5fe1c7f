import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TIME_ZONE } from '../support/apiFixture.js';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');

export async function createTemporaryDirectory(testContext) {
  const directory = await mkdtemp(join(tmpdir(), 'tallybus-office-'));
  testContext.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes `content` to a file that is deleted after the test, and returns its path. */
export async function writeTemporaryFile(testContext, content) {
  const path = join(await createTemporaryDirectory(testContext), 'input.csv');
  await writeFile(path, content);
  return path;
}

/** Runs a program with the office's settings. Returns `{ exitCode, stdout, stderr }`. */
export function runProgram(file, programArguments, settings, cwd) {
  const env = { ...process.env, TIME_ZONE, PHONE_REGION: 'US', ...settings };
  return new Promise((resolve) => {
    execFile(file, programArguments, { env, cwd }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Creates functions that run the real command line with `settings` in its environment. */
export function createAdminCommand(settings) {
  const runAdmin = (...commandArguments) =>
    runProgram(
      process.execPath,
      [join(PROJECT_ROOT, 'server/admin.js'), ...commandArguments],
      settings,
    );
  return {
    runAdmin,
    /** Asserts that the command succeeds, and returns its standard output. */
    async expectSuccess(...commandArguments) {
      const { exitCode, stdout, stderr } = await runAdmin(...commandArguments);
      assert.equal(exitCode, 0, stderr);
      return stdout;
    },
    /** Asserts that the command fails without output or stack trace, and returns its message. */
    async expectRefusal(...commandArguments) {
      const { exitCode, stdout, stderr } = await runAdmin(...commandArguments);
      assert.deepEqual({ exitCode, stdout }, { exitCode: 1, stdout: '' });
      assert.doesNotMatch(stderr, /^\s+at /m);
      return stderr;
    },
  };
}
