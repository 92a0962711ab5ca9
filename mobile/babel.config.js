module.exports = (api) => {
  // Left to the preset, each animation's code is compiled twice, once as text for a phone's UI thread.
  const hasUiThread = !api.env('test');
  const forOneThread = { omitNativeOnlyData: true, disableSourceMaps: true };
  return {
    presets: [['babel-preset-expo', { worklets: hasUiThread, reanimated: hasUiThread }]],
    plugins: hasUiThread ? [] : [['react-native-worklets/plugin', forOneThread]],
    // Bundles only the parts of Paper that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
