import { defineConfig } from "vitest/config";
import base from "./vitest.config.ts";

export default defineConfig({
  test: {
    ...base.test,
    include: ["apps/server/test/**/*.test.ts"],
    // It names SQLite's folder itself, so it would only run twice.
    exclude: ["**/cli.test.ts"],
    globalSetup: ["apps/server/test/support/postgresSetup.ts"],
  },
});
