/**
 * Decides the page breaks. iOS and html2pdf.js do not repeat a table's heading, so each page is
 * written out with its own. Text cannot be measured here; the widths are generous estimates.
 */
import { LAYOUT } from "./styles";
import type { PrintedLine } from "./types";

/** A line, or the part of its description that falls on one page. */
export interface Row {
  line: PrintedLine;
  position: number;
  text: string;
  continued: boolean;
}

/** A description up to this many text lines moves to the next page whole. */
const KEPT_TOGETHER = 8;
const ROW_EDGES = 2 * LAYOUT.cellPadding + 1;

function emsOf(character: string): number {
  if (/[\u0300-\u036f]/.test(character)) return 0;
  if (/[ijlft.,:;'!| ]/.test(character)) return 0.32;
  if (/[MWmw@%]/.test(character) || character >= "\u0900") return 1;
  return character === character.toLowerCase() ? 0.6 : 0.76;
}

/** Splits text where a column of `ems` would wrap it. Joined, the pieces are the text again. */
export function wrapText(text: string, ems: number): string[] {
  const pieces: string[] = [];
  let piece = "";
  let used = 0;
  const endPiece = (): void => {
    pieces.push(piece);
    piece = "";
    used = 0;
  };
  const widthOf = (part: string): number => [...part].reduce((sum, character) => sum + emsOf(character), 0);

  for (const word of text.split(/(\s)/)) {
    for (const part of widthOf(word) > ems ? [...word] : [word]) {
      if (part.trim() !== "" && used + widthOf(part) > ems) endPiece();
      piece += part;
      used += widthOf(part);
      if (part === "\n") endPiece();
    }
  }
  if (piece !== "") endPiece();
  return pieces;
}

export interface Space {
  /** The height that every page has for rows. */
  page: number;
  /** What the addresses take from the first page, and the totals from the last. */
  opening: number;
  closing: number;
  descriptionWidth: number;
}

export function breakIntoPages(lines: readonly PrintedLine[], space: Space): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let left = space.page - space.opening;
  const turnPage = (): void => {
    page = [];
    pages.push(page);
    left = space.page;
  };

  lines.forEach((line, index) => {
    const pieces = wrapText(line.description, space.descriptionWidth / LAYOUT.font);
    const sizeLines = line.widthMm === null && line.heightMm === null ? 0 : 1;
    const heightOf = (count: number): number =>
      ROW_EDGES + Math.max((count + sizeLines) * LAYOUT.leading, sizeLines * LAYOUT.sketch);
    // The totals never stand alone on a page: a short last line goes over with them.
    const follows = index === lines.length - 1 && pieces.length <= KEPT_TOGETHER ? space.closing : 0;
    if (heightOf(Math.min(pieces.length, KEPT_TOGETHER)) + follows > left) turnPage();

    for (let continued = false; ; continued = true) {
      const fitting = Math.floor((left - ROW_EDGES) / LAYOUT.leading) - sizeLines;
      const taken = pieces.splice(0, Math.max(fitting, 1));
      page.push({ line, position: index + 1, text: taken.join("").trimEnd(), continued });
      left -= heightOf(taken.length);
      if (pieces.length === 0) break;
      turnPage();
    }
  });
  if (left < space.closing) turnPage();
  return pages;
}
