const path = require('node:path');

const installed = (file) => path.join(__dirname, '../node_modules', file);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/appState.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation))',
  ],
  moduleNameMapper: {
    // The library's own mock draws sheets that are closed.
    '^@gorhom/bottom-sheet$': installed('@gorhom/bottom-sheet/src/index.ts'),
    // Node's builds of these two reach the real test server.
    '^axios$': installed('axios/dist/node/axios.cjs'),
    '^ws$': installed('ws/index.js'),
  },
});

module.exports = { testTimeout: 60_000, projects: ['android', 'ios'].map(project) };
