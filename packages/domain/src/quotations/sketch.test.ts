import { describe, expect, it } from "vitest";
import { sketchOpening } from ".";

describe("an opening's sketch", () => {
  it("is to proportion", () => {
    const { frame } = sketchOpening(900, 2100, 44);
    expect(frame.width / frame.height).toBeCloseTo(900 / 2100);
  });

  it("still has a pane at the most extreme size", () => {
    expect(sketchOpening(1, 10_000, 44).pane.width).toBeGreaterThan(0);
  });
});
