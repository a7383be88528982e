import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes sw.js, which keeps every file of the web build in `folder`, so that the app opens with no network. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,css,ttf,woff2,png,ico}"],
    // Workbox would skip the fonts, whose paths go through node_modules.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: "index.html",
    clientsClaim: true,
    // A running page needs its own release's files, so the page says when the next may take over.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
