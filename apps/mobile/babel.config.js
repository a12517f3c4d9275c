// Metro assumes this preset; Jest needs it spelled out, and cannot run `import()` as it stands.
module.exports = {
  // pdf.js mentions `import.meta`, which a bundle may not hold.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  env: { test: { plugins: ['babel-plugin-dynamic-import-node'] } },
};
