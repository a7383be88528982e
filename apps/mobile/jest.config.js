const { dirname, join } = require("node:path");

const fileOf = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/support/phone.ts", "<rootDir>/test/support/layout.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gluestack-ui|@shopify|gifted-charts|country-to))",
  ],
  // expo-font imports expo-asset without depending on it, so npm may leave it inside Expo.
  modulePaths: [fileOf("expo", "node_modules")],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Node's builds, so that the screens reach a real server.
    "^axios$": fileOf("axios", "dist/node/axios.cjs"),
    "^ws$": fileOf("ws", "index.js"),
  },
});

module.exports = {
  projects: ["ios", "android"].map(onPlatform),
  globalSetup: "<rootDir>/test/support/startServer.js",
  globalTeardown: "<rootDir>/test/support/stopServer.js",
  testTimeout: 480_000,
};
