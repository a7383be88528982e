import { Price, Quantity } from "../common";
import { type Box, SKETCH_STROKE, sketchOpening } from "../quotations";
import { type Markup, markup } from "./markup";
import type { Row } from "./pages";
import { INK, LAYOUT } from "./styles";
import type { PrintedLine } from "./types";

export type Figures = Record<"amount" | "price" | "plain", (value: number) => string>;

export function figuresIn(locale: string): Figures {
  const withDecimals = (minimumFractionDigits: number, maximumFractionDigits: number): Figures["plain"] => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
    return (value) => format.format(value);
  };
  return {
    amount: withDecimals(2, 2),
    price: withDecimals(2, Price.places),
    plain: withDecimals(0, Quantity.places),
  };
}

/** The figures of a line, under Qty, Unit price, Discount and Amount. */
export function figureCells(line: PrintedLine, { amount, price, plain }: Figures): string[] {
  const discount = line.discountPct > 0 ? `${plain(line.discountPct)}%` : "";
  return [plain(line.qty), price(line.unitPrice), discount, amount(line.lineTotal)];
}

function sketch({ widthMm, heightMm }: PrintedLine): Markup | false {
  if (widthMm === null || heightMm === null) return false;
  const { frame, pane } = sketchOpening(widthMm, heightMm, LAYOUT.sketch);
  const rect = ({ x, y, width, height }: Box, fill: string, stroke: number): Markup =>
    markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" stroke="${INK.brand}" stroke-width="${stroke}"/>`;
  return markup`<svg width="${LAYOUT.sketch}" height="${LAYOUT.sketch}">${rect(frame, "none", SKETCH_STROKE)}${rect(pane, INK.tint, SKETCH_STROKE / 2)}</svg>`;
}

function size({ widthMm, heightMm }: PrintedLine): Markup | false {
  const sides = [widthMm !== null && `W ${widthMm}`, heightMm !== null && `H ${heightMm}`].filter(Boolean);
  return sides.length > 0 && markup`<div class="soft">${sides.join(" × ")} mm</div>`;
}

function row({ line, position, text, continued }: Row, figures: Figures): Markup {
  const description = markup`<div class="typed" dir="auto">${text}</div>`;
  if (continued) {
    return markup`<tr><td class="left soft figure">${position}</td><td class="left soft">cont.</td>
      <td class="left">${description}</td><td colspan="4"></td></tr>`;
  }
  return markup`<tr><td class="left soft figure">${position}</td><td>${sketch(line)}</td>
    <td class="left">${description}${size(line)}</td>
    ${figureCells(line, figures).map((cell) => markup`<td class="figure">${cell}</td>`)}</tr>`;
}

export function linesTable(rows: readonly Row[], figures: Figures): Markup {
  return markup`<table class="lines"><thead><tr class="caption">
    <th class="left" width="32">#</th><th width="52"></th><th class="left">Description</th>
    <th width="48">Qty</th><th width="84">Unit price</th><th width="68">Discount</th><th width="88">Amount</th>
  </tr></thead><tbody>${rows.map((each) => row(each, figures))}</tbody></table>`;
}
