const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { App: path.join(__dirname, 'App') }, loglevel: 'silent' }],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
