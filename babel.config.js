module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself. Jest needs it turned into require.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
