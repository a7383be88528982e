import { createRequire } from "node:module";

// The app is no ES module package, so Node cannot import its names.
const { TYPE } = createRequire(import.meta.url)("../../apps/mobile/common/theme/type");

const USUAL = { width: 390, height: 844 };
export const SMALL = { width: 320, height: 568 };

/**
 * A browser has no system text size, so this does what a phone does at 150%: each role's size and line
 * height grow up to its cap, and nothing else does. The figure in a ring keeps its size there too.
 */
function enlarged(selector, { style: { fontSize, lineHeight }, maxScale }) {
  const scale = Math.min(1.5, maxScale);
  const sizes = `font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important`;
  return `.large-text :is(${selector}):not(svg ~ * *) { ${sizes} }`;
}

const LARGE_TEXT = Object.values(TYPE)
  .map((role) =>
    enlarged(`[style*="${role.style.fontFamily}"][style*="font-size: ${role.style.fontSize}px"]`, role),
  )
  .concat(enlarged("input, textarea", TYPE.body))
  .join("\n");

export const allowLargeText = (page) => page.addStyleTag({ content: LARGE_TEXT });

/** Resolves once the page has been drawn that way. */
export async function setLook(page, { size = USUAL, colorScheme = "light", hasLargeText = false } = {}) {
  await Promise.all([page.setViewportSize(size), page.emulateMedia({ colorScheme })]);
  await page.evaluate(async (hasLargeText) => {
    document.body.classList.toggle("large-text", hasLargeText);
    // A list needs some frames to measure its rows again.
    for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  }, hasLargeText);
}
