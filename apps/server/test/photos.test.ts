import sharp from "sharp";
import { expect, it } from "vitest";
import { aPicture, form } from "./support/photos";
import { aWorkshop } from "./support/server";
import { aJob, report } from "./support/tasks";

async function aTask() {
  const workshop = await aWorkshop();
  const job = await aJob(workshop);
  const task = await job.assign();
  const postWith = (photo, fields = {}, options?) =>
    job.fitter.send("POST", "/task-updates", form({ taskId: task.id, ...fields, photo }), options);
  return { ...workshop, ...job, task, postWith };
}

it("takes a photo with its update, upright, shrunk and without metadata", async () => {
  const { owner, task, lineIds, postWith } = await aTask();
  const sideways = await aPicture(4000, 3000)
    .withExif({ IFD0: { Make: "Telltale" }, IFD3: { GPSLatitudeRef: "N" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes("Telltale")).toBe(true);
  const measured = [{ lineId: lineIds[0], widthMm: 1190, heightMm: 1500 }];
  const fields = { progress: 60, note: "12", blocked: true, measured: JSON.stringify(measured) };

  const { status, body } = await postWith(sideways, fields);
  expect({ status, ...body }).toMatchObject({
    status: 201,
    progress: 60,
    note: "12",
    blocked: true,
    measured,
  });
  expect((await owner.get(`/tasks/${task.id}`)).updates[0].photoUrl).toBe(body.photoUrl);

  const stored = await owner.send("GET", body.photoUrl);
  expect(stored.headers["content-type"]).toBe("image/jpeg");
  const { width, height, exif, orientation } = await sharp(stored.body).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1536, height: 2048 });
  expect(stored.body.includes("Telltale")).toBe(false);
  expect(await sharp(await owner.get(`${body.photoUrl}/thumbnail`)).metadata()).toMatchObject({ width: 320 });
});

it("lets an update wait for its photo, which only its author can add", async () => {
  const { owner, fitter, task, project } = await aTask();
  const update = await report(fitter, task, {});
  expect(update.photoUrl).toBeNull();
  const path = `/task-updates/${update.id}/photo`;
  const [png, webp] = [await aPicture(40, 30).png().toBuffer(), await aPicture(50, 30).webp().toBuffer()];

  expect((await owner.send("PUT", path, form({ photo: png }))).status).toBe(404);
  const first = await fitter.put(path, form({ photo: png }), { key: "once" });
  expect(await fitter.put(path, form({ photo: png }), { key: "once" })).toEqual(first);
  expect((await fitter.send("PUT", path, form({ photo: webp }), { key: "once" })).status).toBe(422);

  const second = await fitter.put(path, form({ photo: webp }));
  expect((await owner.get(`/task-updates?projectId=${project.id}`)).items).toEqual([second]);
  expect(await sharp(await owner.get(second.photoUrl)).metadata()).toMatchObject({
    format: "jpeg",
    width: 50,
  });
  expect((await owner.send("GET", first.photoUrl)).status).toBe(404);
});

it("shows a photo only to those who may see its task", async () => {
  const { owner, fitter, nobody, hire, addWorkshop, task, postWith } = await aTask();
  const { photoUrl } = (await postWith(await aPicture(40, 30).jpeg().toBuffer())).body;
  const [other, stranger] = [await hire("Gil"), (await addWorkshop()).owner];
  const statuses = (path) =>
    Promise.all([fitter, other, stranger, nobody].map(async (who) => (await who.send("GET", path)).status));

  expect(await statuses(photoUrl)).toEqual([200, 404, 404, 401]);
  await owner.patch(`/tasks/${task.id}`, { assigneeId: other.id });
  expect(await statuses(`${photoUrl}/thumbnail`)).toEqual([404, 200, 404, 401]);
});

it("refuses what is not a whole photo within the limits, and stores nothing", async () => {
  const { owner, fitter, task, postWith } = await aTask();
  const jpeg = await aPicture(800, 600).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  // Only its header says 8,000 × 7,000, so the answer shows that nothing was decoded.
  const huge = Buffer.from(jpeg);
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(7000, frame + 5);
  huge.writeUInt16BE(8000, frame + 7);

  for (const file of [svg, Buffer.from("hello"), Buffer.alloc(0), await aPicture(9, 9).gif().toBuffer()])
    expect(await postWith(file, { progress: 50 })).toBeRefused(/JPEG, PNG or WebP/, 400);
  expect(await postWith(jpeg.subarray(0, jpeg.length / 2))).toBeRefused(/damaged/, 400);
  expect(await postWith(huge)).toBeRefused(/50 megapixels/, 400);
  expect(await postWith(Buffer.alloc(10 * 1024 * 1024 + 1))).toBeRefused(/10 MB/, 413);
  expect(await postWith(jpeg, { progress: "half" })).toBeRefused("Progress must be a number.", 400);
  expect(await fitter.send("POST", "/task-updates", { taskId: task.id, photo: "a.jpg" })).toBeRefused(
    /must be a file/,
    400,
  );
  expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({ progress: 0, updates: [] });
});
