import { expect, it } from "vitest";
import { aWorkshop } from "./support/server";
import { anItem } from "./support/stock";

it("says why a movement, a day or a person cannot be archived, and what to do instead", async () => {
  const { owner, hire } = await aWorkshop();
  const fitter = await hire("Finn");
  const day = await fitter.post("/attendance", { action: "check_in" });
  const move = await owner.post("/stock-moves", { itemId: (await anItem(owner)).id, type: "in", qty: 2 });
  const archive = (path) => owner.send("PATCH", path, { archived: true });
  expect(await archive(`/stock-moves/${move.id}`)).toBeRefused(/another movement/, 400);
  expect(await archive(`/attendance/${day.id}`)).toBeRefused(/Correct it/, 400);
  expect(await archive(`/team/${fitter.id}`)).toBeRefused(/Deactivate/, 400);
});
