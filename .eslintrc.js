const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'src/ must not import dev/.',
};
const NATIVE_IMPORTS = {
  group: ['**/services/native', '**/services/native/**'],
  message: 'Only index.js imports services/native/. Call useServices().',
};
const SCENE_IMPORTS = {
  group: ['scenes/**'],
  message: 'Imports go one way: scenes, then data, then domain.',
};
const DOMAIN_IMPORTS = {
  group: [
    'react',
    'react-*',
    '@react-*/**',
    '@reduxjs/**',
    'redux*',
    'components/**',
    'data/**',
    'services/**',
  ],
  message: 'domain/ is pure TypeScript, without React, Redux or device code.',
};
const INTL_APIS_MISSING_IN_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'src/data/api/generated.ts'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'no-restricted-properties': [
      'error',
      ...INTL_APIS_MISSING_IN_HERMES.map(property => ({
        object: 'Intl',
        property,
        message: 'Hermes does not implement this API.',
      })),
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    restrictImports(['src/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
    restrictImports(
      ['src/data/**', 'src/components/**'],
      [DEV_IMPORTS, NATIVE_IMPORTS, SCENE_IMPORTS],
    ),
    restrictImports(
      ['src/domain/**'],
      [DEV_IMPORTS, SCENE_IMPORTS, DOMAIN_IMPORTS],
    ),
  ],
};
