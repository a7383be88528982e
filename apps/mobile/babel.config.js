module.exports = (api) => {
  api.cache(true);
  // zustand's web build reads `import.meta`, which a plain script cannot parse.
  return { presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]] };
};
