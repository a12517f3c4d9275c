// Metro assumes this preset; Jest needs it spelled out.
module.exports = { presets: ['babel-preset-expo'] };
