import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";
import { DraftBook } from "../../mobile/common/services/drafts/draftBook";
import { diskOn } from "./queue/disk";
import { aClient, DOOR } from "./support/quotations";
import { buildTestServer } from "./support/testServer";

const STEPS = ["save", "save", "send", "loseRequest", "loseReply", "loseReply"] as const;

it("sends a draft once, as last saved, through lost requests, lost replies and restarts", async () => {
  const server = await buildTestServer();
  onTestFinished(() => server.app.close());
  const { owner } = await server.addWorkshop();

  async function play(steps: (typeof STEPS)[number][]) {
    const clientId = (await aClient(owner)).id;
    const disk = diskOn(new Map());
    // A new book for each step is a restart.
    const bookFor = (step) =>
      new DraftBook({
        disk,
        userId: owner.id,
        now: () => 0,
        onChange: () => {},
        onSent: () => {},
        async send(method, path, data, key) {
          if (step === "loseRequest") return { later: true };
          const { status, body } = await owner.send(method, path, data, { key });
          if (step === "loseReply") return { later: true };
          return status < 300
            ? { quotation: body }
            : { refusal: { status, code: body.code, message: body.error } };
        },
      });

    let draft;
    let taxPct = 0;
    for (const step of ["save", ...steps, "send"]) {
      if (step !== "save") await bookFor(step).upload();
      else {
        const input = { clientId, lines: [DOOR], taxPct: ++taxPct };
        draft = await bookFor(step).save({ draft }, { key: randomUUID(), input, clientName: "Ada" });
      }
    }
    expect((await owner.get(`/quotations?clientId=${clientId}`)).items).toMatchObject([{ taxPct }]);
  }

  const steps = fc.array(fc.constantFrom(...STEPS), { maxLength: 12, size: "max" });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 5, numRuns: 60 });
});
