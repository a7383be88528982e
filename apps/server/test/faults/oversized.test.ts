import { once } from "node:events";
import { request } from "node:http";
import { expect, it } from "vitest";
import { asForm } from "../access/requests";
import { aPicture } from "../support/photos";
import { anOwnerAt, aServerProcess } from "../support/process";
import { aProject } from "../support/projects";
import { aWorkbook } from "../support/stockImport";

const MB = 1024 * 1024;

/** Sends `bytes` and never ends the body, so an answer proves that the server did not wait for the rest. */
async function statusBeforeTheEnd(url, headers, bytes) {
  const sending = request(url, { method: "POST", headers, signal: AbortSignal.timeout(60_000) });
  sending.write(bytes);
  const [{ statusCode }] = await once(sending, "response");
  sending.on("error", () => {}).destroy();
  return statusCode;
}

it(
  "refuses what is too large with the heap capped at 512 MB, and carries on",
  { timeout: 300_000 },
  async () => {
    const server = await aServerProcess(["--memory"], { nodeFlags: ["--max-old-space-size=512"] });
    const owner = await anOwnerAt(() => server.origin);
    const { clientId, tasks } = await aProject(owner);

    const unfinished = (path, type, bytes, headers = {}) =>
      statusBeforeTheEnd(
        server.origin + path,
        { authorization: `Bearer ${owner.token}`, "content-type": type, ...headers },
        bytes,
      );
    const [json, form] = ["application/json", "multipart/form-data; boundary=b"];
    const filePart = '--b\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\n';
    const huge = { "content-length": 5000 * MB };
    expect(await unfinished("/clients", json, "{", huge)).toBe(413);
    expect(await unfinished("/clients", json, " ".repeat(MB + 1))).toBe(413);
    expect(await unfinished("/task-updates", form, filePart, huge)).toBe(413);
    expect(await unfinished("/task-updates", form, filePart + "x".repeat(11 * MB))).toBe(413);
    expect(await unfinished("/task-updates", form, filePart, { ...huge, authorization: "" })).toBe(401);
    expect(await unfinished("/auth/login", form, filePart, huge)).toBe(400);

    const manyLines = { clientId, lines: Array(300_000).fill({}) };
    expect(await owner.send("POST", "/quotations", manyLines)).toBeRefused(/at most 500/, 400);

    const photo = await aPicture(7100, 7100).png({ compressionLevel: 3 }).toBuffer();
    expect(await owner.send("POST", "/task-updates", asForm({ taskId: tasks[0].id, photo }))).toBeRefused(
      /50 megapixels/,
      400,
    );

    const sendSheet = (file) =>
      owner.send("POST", "/stock-items/import", asForm({ file: Buffer.from(file) }));
    const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    expect(await sendSheet("Name\n" + "a\n".repeat(5_000_000))).toBeRefused(/20,000/, 400);
    expect(await sendSheet(aWorkbook({ Stock: " ".repeat(101 * MB) }))).toBeRefused(/100 MB/, 413);
    expect((await sendSheet(aWorkbook({ Stock: farCell }))).status).toBeLessThan(500);
    expect((await sendSheet("Name\n" + ",".repeat(10_000_000))).status).toBeLessThan(500);

    expect((await owner.get("/stock-items")).items).toEqual([]);
    expect((await owner.get(`/tasks/${tasks[0].id}`)).updates).toEqual([]);
  },
);
