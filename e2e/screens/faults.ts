import axe from "axe-core";

export const loadAxe = (page) => page.evaluate(axe.source);

/** Serious and critical faults, of all rules or only the given ones. */
export const axeFaults = (page, runOnly?: string[]): Promise<string[]> =>
  page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ["violations"] });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, "")}`),
      );
  }, runOnly);

/** Controls that are too small, words that stick out or break in two, and amounts that are cut. */
export const layoutFaults = (page): Promise<string[]> =>
  page.evaluate(() => {
    const drawn = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
      );
    const faults = [];
    const report = (fault, element) => faults.push(`${fault}: ${element.ariaLabel ?? element.textContent}`);

    for (const control of drawn("button, a, input, textarea, [role=tab], [role=radio], [role=checkbox]")) {
      if (Math.min(control.offsetWidth, control.offsetHeight) < 44) report("under 44 points", control);
    }
    for (const text of drawn("[dir=auto]:not(input, textarea)")) {
      const { left, right } = text.getBoundingClientRect();
      for (let frame = text.parentElement; frame; frame = frame.parentElement) {
        if (getComputedStyle(frame).overflowX === "auto") break;
        const room = frame.getBoundingClientRect();
        if (room.width === 0 || (left > room.left - 1 && right < room.right + 1)) continue;
        report("sticks out", text);
        break;
      }
      for (const node of [...text.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
        for (const { 0: word, index } of node.data.matchAll(
          /\$[\d,.]+\d|(?<=^|\s)\p{L}{2,12}(?=$|[\s,])/gu,
        )) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const [first, ...others] = range.getClientRects();
          if (others.some(({ top }) => top > first.top)) report(`"${word}" is broken`, text);
        }
      }
      const isCut = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 2;
      if (isCut && /\$\d/.test(text.textContent)) report("cut amount", text);
    }
    return faults;
  });

/** The rows of a list that show whole, without scrolling. */
export const rowsInSight = (page): Promise<number> =>
  page
    .getByTestId("rows")
    .filter({ visible: true })
    .last()
    .evaluate((list) => {
      const { bottom } = list.getBoundingClientRect();
      const rows = [...list.querySelectorAll("[data-testid=row]")];
      return rows.filter((row) => row.lastChild.getBoundingClientRect().bottom <= bottom).length;
    });
