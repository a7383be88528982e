import { expect, it } from "vitest";
import { aSale } from "./support/invoices";
import { aWorkshop } from "./support/server";

it("files a sale under the month of its confirmation in the business's zone", async () => {
  const { owner, setTime } = await aWorkshop({ timeZone: "Europe/Zurich" });
  setTime("2027-01-31T22:59:00Z");
  await aSale(owner, { taxPct: 18 });
  setTime("2027-01-31T23:00:00Z");
  await aSale(owner);
  expect(await owner.get("/reports/sales?from=2026-12")).toMatchObject({
    salesTotal: 218,
    salesByMonth: [
      { month: "2026-12", total: 0, count: 0 },
      { month: "2027-01", total: 118, count: 1 },
      { month: "2027-02", total: 100, count: 1 },
    ],
    topItems: [{ name: "Oak door", qty: 2, total: 200 }],
  });
  expect((await owner.get("/home")).sales).toEqual({ month: "2027-02", total: 100, count: 1 });
});

it("leaves withdrawn quotations and cancelled projects out of sales", async () => {
  const { owner } = await aWorkshop();
  await aSale(owner);
  await owner.post(`/quotations/${(await aSale(owner)).id}/withdraw`);
  const project = await owner.post("/projects", { quotationId: (await aSale(owner)).id });
  expect((await owner.get("/reports/sales")).salesTotal).toBe(200);
  await owner.patch(`/projects/${project.id}`, { status: "cancelled" });
  expect((await owner.get("/reports/sales")).salesTotal).toBe(100);
});

it("counts converted leads, and quotations sent against confirmed", async () => {
  const { owner } = await aWorkshop();
  const { id } = await aSale(owner);
  await owner.post(`/quotations/${(await owner.post(`/quotations/${id}/duplicate`)).id}/send`);
  await owner.post("/clients", { name: "Won by hand", leadStatus: "won" });
  await owner.post("/clients", { name: "Still new" });
  expect(await owner.get("/reports/sales")).toMatchObject({
    leads: { total: 3, won: 2, conversionPct: 66.7 },
    quotations: { sent: 2, confirmed: 1 },
  });
});

it("gives zeros for a new business, and refuses a backward or endless period", async () => {
  const { owner } = await aWorkshop();
  expect(await owner.get("/reports/sales")).toMatchObject({
    from: "2026-02",
    salesTotal: 0,
    leads: { conversionPct: 0 },
    topItems: [],
  });
  expect(await owner.send("GET", "/reports/sales?from=2027-02")).toBeRefused(/after/, 400);
  expect(await owner.send("GET", "/reports/sales?from=2000-01")).toBeRefused(/60 months/, 400);
});
