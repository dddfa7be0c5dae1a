const path = require('node:path');

/** Runs every test as this platform, so that `Platform.OS` and the `.ios` and `.android` files are its own. */
function project(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: { '^App/(.*)$': '<rootDir>/App/$1' },
    transform: {
      '\\.(js|ts|tsx)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: ['node_modules/(?!react-native|@react-native|@react-navigation|@os-team)'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/support/nativeModules.ts',
      '<rootDir>/test/support/nativeLibraries.ts',
      '<rootDir>/test/support/phoneRuntime.ts',
      '<rootDir>/test/support/fakeBlePlx.ts',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
