import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/server/test/**/*.test.ts"],
    exclude: ["**/*.postgres.test.ts"],
    setupFiles: ["apps/server/test/support/matchers.ts"],
    testTimeout: 60_000,
  },
});
