// Metro assumes this preset; Jest needs it spelled out, and cannot run `import()` as it stands.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['babel-plugin-dynamic-import-node'] } },
};
