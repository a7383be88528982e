import { readdirSync } from "node:fs";
import { expect, test } from "../support/fixtures";
import { axeFaults, layoutFaults, loadAxe, rowsInSight } from "./faults";

import { roleOf, SCREENS } from "./list";
import { allowLargeText, setLook, SMALL } from "./looks";
import { tourOf } from "./tour";
import { fillWorkshop } from "./workshop";

/** What the browser says when the test cuts its signal, or blocks its service worker. */
const BY_THE_TEST = /net::ERR_FAILED|blocked by Playwright/;

test("the list of screens has every route", () => {
  const routes = readdirSync(new URL("../../apps/mobile/app", import.meta.url), { recursive: true })
    .filter((file) => /(?<!_layout|\+not-found)\.tsx$/.test(file))
    .map((file) => `/${file}`.replace(/\/\(.*?\)|(\/index)?\.tsx/g, "") || "/");
  const listed = Object.values(SCREENS)
    .flat()
    .map(({ path }) => path.split("?")[0].replace(/{\w+}/, "[id]"));
  expect(new Set(listed)).toEqual(new Set(routes));
});

for (const [group, screens] of Object.entries(SCREENS)) {
  test(`every screen can be read and tapped: ${group}`, async ({ workshop, open }) => {
    test.slow();
    const { ids, ...people } = group === "visitor" ? {} : await fillWorkshop(workshop);
    const page = await open(people[roleOf(group)]);
    const faults = [];
    let name = "start";
    const note = (found, when = "") => faults.push(...found.map((fault) => `${name}${when}: ${fault}`));
    page.on("console", (message) => {
      const text = message.text();
      if (BY_THE_TEST.test(text)) return;
      if (["warning", "error"].includes(message.type())) note([text], " in the console");
    });
    const show = tourOf(page, workshop, ids);
    await Promise.all([loadAxe(page), allowLargeText(page)]);

    for (const screen of screens) {
      name = screen.name;
      await show(screen);
      note([...(await axeFaults(page)), ...(await layoutFaults(page))]);
      const rows = screen.isList ? await rowsInSight(page) : Infinity;
      if (rows < 6) note([`only ${rows} rows fit`]);

      await setLook(page, { size: SMALL, hasLargeText: true, colorScheme: "dark" });
      note(
        [...(await axeFaults(page, ["color-contrast"])), ...(await layoutFaults(page))],
        ", small and dark with large text",
      );
      await setLook(page);
    }
    expect(faults).toEqual([]);
  });
}
