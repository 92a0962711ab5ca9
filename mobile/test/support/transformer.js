// Babel takes most of a first run. Outside a production build its output differs between the
// platforms only where it fills in EXPO_OS, so every other file is compiled once for both.
const path = require('node:path');
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const configFile = path.join(__dirname, '../../babel.config.js');
const compilers = ['babel-preset-expo', 'react-native-worklets', '@babel/core'].map((name) =>
  require.resolve(`${name}/package.json`),
);
const compiled = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    configFile,
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });
  return {
    // Babel's own key loads its whole configuration again for each file.
    getCacheKey: createCacheKeyFunction([__filename, configFile, ...compilers], [platform]),
    process(source, file, options) {
      if (source.includes('EXPO_OS')) return babel.process(source, file, options);
      const key = file + source;
      if (!compiled.has(key)) compiled.set(key, babel.process(source, file, options));
      return compiled.get(key);
    },
  };
};
