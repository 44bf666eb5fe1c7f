import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import globals from 'globals';

const UI_DIRECTORIES = ['app', 'components', 'constants', 'context', 'hooks', 'utils'];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'test'];
const PHONE_DIRECTORIES = [...UI_DIRECTORIES, 'config', 'device', 'domain', 'sync'];
const ALL_DIRECTORIES = [...PHONE_DIRECTORIES, ...TOOLING_DIRECTORIES, 'server'];

const NATIVE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@rnmapbox/*',
  'expo/fetch',
  'expo-camera',
  'expo-crypto',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-location',
  'expo-secure-store',
  'react-native-device-info',
];

// Tests run on V8, so only lint can tell that Hermes, the engine on phones, lacks something.
const HERMES_MESSAGE = 'Not guaranteed on Hermes.';

// The browser and Node globals that Hermes, React Native or Expo provides.
const PHONE_GLOBALS = [
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];

const UNSUPPORTED_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'process', allowProperties: ['env'] },
  { object: 'Promise', allowProperties: ['all', 'allSettled', 'race', 'reject', 'resolve'] },
  { object: 'RegExp', property: 'escape' },
  ...[
    'toSorted',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
    'isWellFormed',
    'toWellFormed',
    'fromBase64',
    'toBase64',
  ].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[...Object.keys({ ...globals.browser, ...globals.node }), 'globalThis', 'Iterator']
      .filter((name) => !PHONE_GLOBALS.includes(name))
      .map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
  'no-restricted-syntax': [
    'error',
    {
      // An iterator helper, such as `map.values().filter()`.
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: `${HERMES_MESSAGE} Spread the iterator into an array.`,
    },
  ],
};

/** Builds an import zone in which `target` may import only itself and `allowedDirectories`. */
function allowImports(target, allowedDirectories) {
  const from = ALL_DIRECTORIES.filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  );
  return { target, from };
}

function restrictPackages(pattern) {
  return { 'no-restricted-imports': ['error', { patterns: [pattern] }] };
}

const IMPORT_ZONES = [
  allowImports('domain', []),
  allowImports('config', []),
  allowImports('theme.js', []),
  allowImports('sync', ['domain']),
  allowImports('server', ['domain']),
  allowImports('device', ['domain']),
  allowImports('index.js', ['components', 'config', 'device']),
  ...UI_DIRECTORIES.map((directory) =>
    allowImports(directory, [
      ...UI_DIRECTORIES,
      'domain',
      ...(directory === 'context' ? ['sync'] : []),
    ]),
  ),
  { target: 'server/sql', from: ['server/tasks', 'server/routes', 'server/cli'] },
  { target: 'server/tasks', from: ['server/routes', 'server/cli'] },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['{server,bench,dev,test}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'theme.js', ...PHONE_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: HERMES_RULES,
  },
  {
    files: ['domain/**'],
    rules: {
      ...restrictPackages({ regex: '^(?!\\.|zod$)', message: 'domain/ may import only zod.' }),
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES,
        { object: 'Date', property: 'now', message: 'Pass the time as an argument.' },
      ],
    },
  },
  {
    files: ['sync/**'],
    rules: restrictPackages({
      regex: '^(?!\\.|zod$|async-mutex$)',
      message: 'sync/ receives platform dependencies as arguments.',
    }),
  },
  {
    files: UI_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: restrictPackages({
      group: [...NATIVE_MODULES, 'node:*'],
      message: 'Use an adapter from device/ through context.',
    }),
  },
]);
