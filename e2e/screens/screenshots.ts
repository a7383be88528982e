/** `npm run screenshots` writes screenshots/<look>/<role>-<screen>.png. SCREENS and LOOKS, as patterns, choose some. */
import { test } from "../support/fixtures";

import { roleOf, SCREENS } from "./list";
import { allowLargeText, setLook, SMALL } from "./looks";
import { tourOf } from "./tour";
import { fillWorkshop, staffWorkshop } from "./workshop";

const LOOKS = {
  small: { size: SMALL },
  tablet: { size: { width: 820, height: 1180 } },
  "large-text": { hasLargeText: true },
  "narrow-large-text": { size: { ...SMALL, height: 1100 }, hasLargeText: true },
  dark: { colorScheme: "dark" },
  usual: {},
};
const wanted = (variable: string, name: string) => new RegExp(process.env[variable] ?? "").test(name);

async function photograph(page, fileName) {
  for (const [name, look] of Object.entries(LOOKS).filter(([name]) => wanted("LOOKS", name))) {
    await setLook(page, look);
    await page.screenshot({ path: `screenshots/${name}/${fileName}.png` });
  }
  await setLook(page);
}

for (const [group, screens] of Object.entries(SCREENS)) {
  const role = roleOf(group);
  const chosen = screens.filter(({ name }) => wanted("SCREENS", `${role}-${name}`));
  if (chosen.length === 0) continue;

  test(`full: ${group}`, async ({ workshop, open }) => {
    const { ids, ...people } = await fillWorkshop(workshop);
    const page = await open(people[role]);
    await allowLargeText(page);
    const show = tourOf(page, workshop, ids);
    for (const screen of chosen) {
      await show(screen);
      await photograph(page, `${role}-${screen.name}`);
    }
  });

  if (role === "visitor") continue;
  test(`empty: ${group}`, async ({ workshop, open }) => {
    const page = await open(await staffWorkshop(workshop, role));
    await allowLargeText(page);
    const show = tourOf(page, workshop);
    for (const screen of chosen.filter(({ path, steps }) => !path.includes("{") && !steps?.length)) {
      await show(screen);
      await photograph(page, `empty-${role}-${screen.name}`);
    }
  });
}
