export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const SKETCH_STROKE = 1.5;
/** A sliver of an opening is still drawn wide enough to see. */
const THINNEST = 3;

/** An opening's frame and pane, to proportion and centred in a square of `side`. */
export function sketchOpening(widthMm: number, heightMm: number, side: number): { frame: Box; pane: Box } {
  const scale = (side - 2 * SKETCH_STROKE) / Math.max(widthMm, heightMm);
  const width = Math.max(widthMm * scale, THINNEST);
  const height = Math.max(heightMm * scale, THINNEST);
  const rail = Math.min(side / 12, width / 4, height / 4);
  const inset = (by: number): Box => ({
    x: (side - width) / 2 + by,
    y: (side - height) / 2 + by,
    width: width - 2 * by,
    height: height - 2 * by,
  });
  return { frame: inset(0), pane: inset(rail) };
}
