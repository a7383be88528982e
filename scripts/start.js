// Installs, builds and serves. The server runs in this process, so that signals reach it.
import "./build.js";

process.argv.splice(2, 0, "serve");
await import("../dist/bqs.js");
