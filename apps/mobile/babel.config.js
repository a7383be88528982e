// The preset is Expo's own dependency, which npm need not install where Babel looks.
const preset = require.resolve("babel-preset-expo", { paths: [require.resolve("expo/package.json")] });

module.exports = (api) => {
  api.cache(true);
  // zustand's web build reads `import.meta`, which a plain script cannot parse.
  return { presets: [[preset, { unstable_transformImportMeta: true }]] };
};
