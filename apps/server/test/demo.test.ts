import { expect, it } from "vitest";
import { createDemo } from "../src/cli/demo";
import { DEMO_PASSWORD } from "../src/cli/demo/people";
import { aServer, person, START } from "./support/server";

it("fills a sample workshop with work at every stage, and ends at the true time", async () => {
  const demo = createDemo(() => Date.parse(START));
  const { app, nobody } = await aServer({ clock: demo.clock });
  expect(await demo.fill(app)).toContain("owner@example.com");
  expect(demo.clock().toISOString()).toBe(START);

  const { token } = await nobody.post("/auth/login", { email: "owner@example.com", password: DEMO_PASSWORD });
  const owner = person(app, token);
  const valuesOf = async (path, name) => (await owner.get(path)).items.map((item) => item[name]);
  expect((await owner.get("/settings")).name).toBe("Sample Workshop");
  expect(new Set(await valuesOf("/quotations", "status"))).toEqual(new Set(["draft", "sent", "confirmed"]));
  expect(await valuesOf("/projects?status=completed", "clientName")).toEqual(["Maple Street Dental"]);
  expect(await valuesOf("/tasks?blocked=true", "clientName")).toEqual(["Hillside School"]);
  const fitting = (await owner.get("/tasks")).items.find(({ progress }) => progress === 60);
  expect(JSON.stringify(await owner.get(`/tasks/${fitting.id}`))).toContain('"widthMm":1185');
  expect(await valuesOf("/stock-items?low=true", "name")).toEqual(["Lever handle set"]);
});
