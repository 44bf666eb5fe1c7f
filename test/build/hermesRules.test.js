import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { PROJECT_ROOT } from './expoCli.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

async function lintExpression(expression, filePath) {
  const [{ messages }] = await eslint.lintText(`export default ${expression};`, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

for (const expression of [
  'crypto.randomUUID()',
  'document.title',
  'localStorage.length',
  'Buffer.from("")',
  'globalThis.crypto',
  '[].toSorted()',
  'Object.groupBy([], String)',
  'new Set().union(new Set())',
  'new Map().values().map(String)',
  'new Intl.RelativeTimeFormat()',
]) {
  test(`lint refuses ${expression} in phone code`, async () => {
    assert.match(await lintExpression(expression, 'sync/example.js'), /Hermes/);
  });
}

test('the rules cover each directory of phone code', async () => {
  for (const directory of ['app', 'components', 'config', 'device', 'domain', 'hooks', 'utils']) {
    assert.match(await lintExpression('crypto', `${directory}/example.js`), /Hermes/, directory);
  }
});

test('the rules leave the server alone', async () => {
  assert.equal(await lintExpression('[crypto.randomUUID()].toSorted()', 'server/example.js'), '');
});
