// These packages publish ES modules, Flow or TypeScript, which Jest must transform.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro bundles this entry too. The worklets of the package's CommonJS entry do not run.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@rnmapbox/maps/setup-jest',
      '<rootDir>/test/native/mocks/installMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/testLifecycle.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['babel-plugin-require-context-hook'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // With an empty cache, the first test of a file also transforms the app and its libraries.
  testTimeout: 600_000,
};
