module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the parts of Paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
