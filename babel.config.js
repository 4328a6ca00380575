module.exports = function getBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro implements import(); Jest's CommonJS runtime does not.
    env: { test: { plugins: ['dynamic-import-node'] } },
  };
};
