import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { PATHS } from '../../constants/paths.js';
import * as statusStyles from '../../constants/statusStyles.js';
import { STRINGS } from '../../constants/strings.js';
import { OP_TYPES } from '../../domain/opSchema.js';
import { REJECTION_REASONS } from '../../domain/opVerdict.js';
import { APPEARANCES, CORNER, SIZE, SPACE, TYPE_SCALE } from '../../theme.js';

// There is no type checker, so these tests resolve the keys that the source code names.
const SOURCE_TEXT = ['app', 'components', 'constants', 'context', 'hooks', 'utils']
  .map((directory) => join(import.meta.dirname, '../..', directory))
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
  )
  .filter((path) => /\.jsx?$/.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const ICON_GLYPHS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
);
const { colors, tones } = APPEARANCES.light;

function listCaptures(pattern) {
  const captures = [...SOURCE_TEXT.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
  assert.notEqual(captures.length, 0, `${pattern} matches nothing`);
  return captures;
}

function listUnknownPaths(table, paths) {
  return paths.filter(
    (path) => path.split('.').reduce((value, key) => value?.[key], table) === undefined,
  );
}

for (const [name, table] of Object.entries({
  STRINGS,
  PATHS,
  SPACE,
  CORNER,
  SIZE,
  TYPE_SCALE,
  colors,
})) {
  test(`every ${name} key in the source exists`, () => {
    assert.deepEqual(listUnknownPaths(table, listCaptures(`\\b${name}\\.(\\w+(?:\\.\\w+)*)`)), []);
  });
}

for (const [propName, table] of Object.entries({ color: colors, tone: tones, icon: ICON_GLYPHS })) {
  test(`every literal ${propName} in the source exists`, () => {
    assert.deepEqual(
      listUnknownPaths(table, listCaptures(`\\b${propName}(?:="|: ')([\\w-]+)`)),
      [],
    );
  });
}

test('every literal Typography variant exists', () => {
  const variants = listCaptures('<Typography[^>]*?variant="(\\w+)"');
  assert.deepEqual(listUnknownPaths(TYPE_SCALE, variants), []);
});

test('every sentence is used', () => {
  const unusedPaths = Object.entries(STRINGS)
    .filter(([group]) => !SOURCE_TEXT.includes(`STRINGS.${group}[`))
    .flatMap(([group, sentences]) => Object.keys(sentences).map((key) => `${group}.${key}`))
    .filter((path) => !new RegExp(`STRINGS\\.${path}\\b`).test(SOURCE_TEXT));
  assert.deepEqual(unusedPaths, []);
});

const KEYS_BY_SENTENCE_GROUP = {
  refusal: REJECTION_REASONS,
  rejectionReason: REJECTION_REASONS,
  opType: OP_TYPES.filter((type) => type !== 'confirm'),
  routeType: Object.keys(statusStyles.ROUTE_TYPE_STYLES),
  serviceStatus: Object.keys(statusStyles.SERVICE_STATUS_STYLES),
  studentStatus: Object.keys(statusStyles.STUDENT_STATUS_STYLES),
};

for (const [group, keys] of Object.entries(KEYS_BY_SENTENCE_GROUP)) {
  test(`STRINGS.${group} has a sentence for every value`, () => {
    assert.deepEqual(listUnknownPaths(STRINGS[group], keys), []);
  });
}

test('the light and dark palettes have the same keys', () => {
  assert.deepEqual(Object.keys(APPEARANCES.dark.colors), Object.keys(colors));
});
