// The preset is Expo's own dependency, which npm need not install where Babel looks.
const preset = require.resolve("babel-preset-expo", { paths: [require.resolve("expo/package.json")] });

module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's web build reads `import.meta`, which a plain script cannot parse.
    presets: [[preset, { unstable_transformImportMeta: true }]],
    // Metro handles `import()`, and Jest does not.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
