import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNameMatcher } from '../../domain/nameSearch.js';

for (const [query, name, isMatchExpected] of [
  ['NGUYEN', 'Linh Nguyễn', true],
  ['calv', 'João Gonçalves', true],
  ['dang', 'Minh Đặng', true],
  ['obrien, sean', 'Seán O’Brien', true],
  ['', 'Ana Reyes', true],
  ['.*', 'Ana Reyes', false],
  ['ana lopez', 'Ana Reyes', false],
]) {
  test(`"${query}" ${isMatchExpected ? 'matches' : 'does not match'} ${name}`, () => {
    assert.equal(createNameMatcher(query)(name), isMatchExpected);
  });
}
