// Babel takes most of a first run. Outside a production build its output differs between the
// platforms only where it fills in EXPO_OS, so every other file is compiled once for both.
const path = require('node:path');
const babelJest = require('babel-jest');

const compiled = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    configFile: path.join(__dirname, '../../babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });
  return {
    ...babel,
    process(source, file, options) {
      if (source.includes('EXPO_OS')) return babel.process(source, file, options);
      const key = file + source;
      if (!compiled.has(key)) compiled.set(key, babel.process(source, file, options));
      return compiled.get(key);
    },
  };
};
