const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {root: [path.join(__dirname, 'src')], extensions: ['.ts', '.tsx']},
    ],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
