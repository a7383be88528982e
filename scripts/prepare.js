// npm runs `prepare` when it packs the project, as for `npm pack` and an install from git, and also
// after `npm ci`, where a build would only cost time. It names the package's source only when it packs.
if (process.env.npm_package_resolved) {
  // The install that the build may start runs this script too.
  delete process.env.npm_package_resolved;
  await import("./build.js");
}
