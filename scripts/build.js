// Builds what is stale: the server into dist/bqs.js, and the app's web build into dist/web.
import "./install.js";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { APP, EXPO, fromRoot } from "./paths.js";

const NOT_SOURCE = /^(\.|node_modules$|dist$|test$|android$|ios$|expo-env\.d\.ts$)|\.tsbuildinfo$|\.test\./;
const SHARED_SOURCES = [
  "package.json",
  "package-lock.json",
  "scripts/build.js",
  "scripts/serviceWorker.js",
  "packages/domain/src",
];

function filesUnder(path, skipped) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skipped?.test(name))
    .flatMap((name) => filesUnder(join(path, name), skipped));
}

/** Compares content, not times, so that a deleted file or a change of branch counts too. */
async function whenStale({ name, source, output, variant = "" }, build) {
  const hash = createHash("sha256").update(variant);
  for (const file of [...SHARED_SOURCES, source].flatMap((path) => filesUnder(fromRoot(path), NOT_SOURCE))) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest("hex");
  const stamp = fromRoot("node_modules/.cache/bqs", name);
  if (existsSync(fromRoot(output)) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint)
    return;
  // Not on stdout, where `npm pack` prints the name of its tarball.
  console.error(`Building the ${name}.`);
  rmSync(stamp, { force: true });
  await build(fromRoot(output));
  mkdirSync(join(stamp, ".."), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

await whenStale({ name: "server", source: "apps/server/src", output: "dist/bqs.js" }, async (bundle) => {
  // Not a static import: on a fresh clone it is installed only by now.
  const { build } = await import("esbuild");
  await build({
    entryPoints: {
      bqs: fromRoot("apps/server/src/cli/main.ts"),
      stockImportWorker: fromRoot("apps/server/src/modules/stock-import/worker.ts"),
    },
    outdir: dirname(bundle),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // The root package depends on the native modules, and on nothing else.
    external: Object.keys(JSON.parse(readFileSync(fromRoot("package.json"), "utf8")).dependencies),
    banner: {
      js: [
        "#!/usr/bin/env node",
        'import { createRequire as createBundleRequire } from "node:module";',
        "const require = createBundleRequire(import.meta.url);",
      ].join("\n"),
    },
  });
});

// Tree shaking takes a tenth off the first load, but adds over a minute to the build.
const shake = process.env.BQS_QUICK_BUILD ? "0" : "1";

await whenStale(
  { name: "web app", source: "apps/mobile", output: "dist/web", variant: shake },
  async (folder) => {
    // The web app talks to the server that it came from, whatever address a phone build is given.
    const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: undefined };
    execFileSync(process.execPath, [EXPO, "export", "--platform", "web", "--output-dir", folder], {
      cwd: APP,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...env,
        BQS_WEB_BASE_PATH: "/app",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: shake,
        EXPO_UNSTABLE_TREE_SHAKING: shake,
      },
    });
    const { writeServiceWorker } = await import("./serviceWorker.js");
    await writeServiceWorker(folder);
    for (const file of filesUnder(folder).filter((path) => /\.(js|css|ttf)$/.test(path))) {
      const content = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
      writeFileSync(
        `${file}.br`,
        brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }
  },
);
