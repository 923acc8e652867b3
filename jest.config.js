/** Packages that publish only ES modules or untranspiled source for React Native. */
const TRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@rnmapbox',
  '@sayem314',
  '@shopify',
  'i18n-js',
  'immer',
  'make-plural',
  'n2words',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const iosProject = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/testing/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/configureTestingLibrary.ts'],
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const androidProject = {
  ...iosProject,
  displayName: 'android',
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  testMatch: ['**/*.platforms.test.tsx'],
};

module.exports = {
  projects: [iosProject, androidProject],
  testTimeout: 60_000,
  // A worker retains each test file's modules, so it is restarted before its heap fills.
  workerIdleMemoryLimit: '1GB',
};
