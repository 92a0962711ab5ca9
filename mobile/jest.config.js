const path = require('node:path');

const installed = (file) => path.join(__dirname, '../node_modules', file);

// Babel takes most of a first run, so these are read from their ready-made CommonJS builds.
const PREBUILT = ['paper', 'gesture-handler', 'screens', 'svg'].map(
  (name) => `react-native-${name}`,
);
// Only dates and sheets have code for iOS, so other tests run on Android alone.
const ALSO_ON_IOS = '{everyScreen,components,requestForm,wonJob}';

const project = (platform) => ({
  // Names the cache of compiled files, so that every checkout on a machine shares it.
  id: `freight-bidding-${platform}`,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: [`<rootDir>/test/**/${platform === 'ios' ? ALSO_ON_IOS : '*'}.test.js`],
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/appState.js', '<rootDir>/test/support/timers.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@maplibre|@shopify|@gorhom|standard-navigation))',
    '/lib/commonjs/.*\\.js$',
  ],
  moduleNameMapper: {
    '^#domain/(.*)$': '<rootDir>/../domain/$1',
    [`^(${PREBUILT.join('|')})$`]: installed('$1/lib/commonjs/index.js'),
    // The library's own mock draws sheets that are closed.
    '^@gorhom/bottom-sheet$': installed('@gorhom/bottom-sheet/src/index.ts'),
    // Node's builds of these two reach the real test server.
    '^axios$': installed('axios/dist/node/axios.cjs'),
    '^ws$': installed('ws/index.js'),
  },
});

module.exports = {
  globalSetup: '<rootDir>/test/support/startRemoteControl.js',
  testTimeout: 60_000,
  projects: ['android', 'ios'].map(project),
};
