module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // Left to the preset, each animation's code is bundled twice, once as text for a phone's UI thread.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    // Bundles only the parts of Paper that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
