import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, brotliDecompressSync, gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { aTemporaryFolder } from "./support/process";
import { aServer } from "./support/server";

describe("the web app", () => {
  const SCRIPT = `/app/static/entry-${"0".repeat(32)}.js`;

  async function served() {
    const webRoot = aTemporaryFolder();
    mkdirSync(join(webRoot, "static"));
    writeFileSync(join(webRoot, "index.html"), "<html>");
    const script = join(webRoot, SCRIPT.slice("/app".length));
    writeFileSync(script, "start()");
    writeFileSync(`${script}.gz`, gzipSync("start()"));
    writeFileSync(`${script}.br`, brotliCompressSync("start()"));
    const { nobody } = await aServer({ webRoot });
    return (url, headers?) => nobody.send("GET", url, undefined, { headers });
  }

  it("runs only its own scripts, and in no other site's frame", async () => {
    const get = await served();
    for (const url of ["/app/", "/app/tasks/7", "/health", "/nowhere"]) {
      const { headers } = await get(url);
      expect(headers["content-security-policy"].split(";")).toEqual(
        expect.arrayContaining([
          "default-src 'self'",
          "script-src 'self'",
          "object-src 'none'",
          "frame-ancestors 'self'",
        ]),
      );
      expect(headers).toMatchObject({
        "x-content-type-options": "nosniff",
        "referrer-policy": "no-referrer",
      });
    }
  });

  it("is compressed, and cached for good where a name holds its content's hash", async () => {
    const get = await served();
    const { body, headers } = await get(SCRIPT, { "accept-encoding": "gzip, br" });
    expect(String(brotliDecompressSync(body))).toBe("start()");
    expect(headers["cache-control"]).toContain("immutable");
    expect(headers.vary).toMatch(/accept-encoding/i);
    expect((await get(SCRIPT, { "accept-encoding": "gzip" })).headers["content-encoding"]).toBe("gzip");
    expect((await get("/app/tasks/7")).headers["cache-control"]).toBe("no-cache");
    expect(await get(SCRIPT.replace("entry", "gone"))).toMatchObject({
      status: 404,
      headers: { "cache-control": "no-cache" },
    });
  });

  it("answers an odd address or range without a fault, and with no file from outside", async () => {
    const get = await served();
    for (const path of [
      "%00",
      "%",
      "..%2f..%2fetc%2fhostname",
      "index.html/x",
      "static",
      "static/",
      "x".repeat(3000),
    ]) {
      const { status, body } = await get(`/app/${path}`);
      expect(status === 200 ? String(body) : Math.floor(status / 100), path).toBeOneOf(["<html>", 3, 4]);
    }
    expect((await get(SCRIPT, { range: "bytes=900-" })).status).toBeLessThan(500);
  });
});
