import { readWithMark, type DecimalMark } from "../common";
import { cellText, numberIn, plainText, type Cell } from "./cells";
import { sameness } from "./words";

const SIGN = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|(?:[Kk]r|Rs|Fr|zł|Kč|Ft|lei|руб)\.?)`;
const CURRENCY = new RegExp(String.raw`^(-?)${SIGN}\s*|\s*${SIGN}$`, "u");
const EXPONENT = /^(.+?)e([+-]?\d{1,2})$/i;
const LONGEST_NUMBER = 60;

/** A number, or the text that still needs the file's decimal mark. */
export type Figure = number | string;

/** An amount without its currency, or a quantity without the row's own unit. */
export function figureIn(cell: Cell, unit: string | null): Figure {
  const number = numberIn(cell);
  if (number !== undefined) return number;
  if (cellText(cell).length > LONGEST_NUMBER) return NaN;
  const text = plainText(cell).replace(/^'/, "");
  const [, count = text, word = ""] = /^(.*\d)\s*(\p{L}.*)$/u.exec(text) ?? [];
  const bare =
    unit === null ? text.replace(CURRENCY, "$1") : sameness(word) === sameness(unit) ? count : text;
  // Accounting formats show 0 as a dash, and a whole amount as `12,-`.
  return /^[-–—]$/.test(bare) ? 0 : bare.replace(/(\d)(?:[.,]|\/)[-–]{1,2}$/, "$1");
}

/** NaN when the figure is no number under that mark. */
export function readFigure(figure: Figure, mark: DecimalMark): number {
  if (typeof figure === "number") return withoutNoise(figure);
  const [, digits = figure, exponent = "0"] = EXPONENT.exec(figure) ?? [];
  return withoutNoise(readWithMark(digits, mark) * 10 ** Number(exponent));
}

/** A formula's 0.30000000000000004 is 0.3, while a third stays a third and is refused. */
function withoutNoise(value: number): number {
  const rounded = Number(value.toFixed(4)) + 0;
  return Math.abs(value - rounded) <= Math.max(1e-9, Math.abs(value) * 1e-15) ? rounded : value;
}

/** The mark that most figures need. Where none needs one, gives the first entry that the choice would change. */
export function settleMark<Entry extends { figure: Figure }>(
  entries: Iterable<Entry>,
): { mark: DecimalMark; unclear?: Entry } {
  const needs = { point: 0, comma: 0 };
  let unclear: Entry | undefined;
  for (const entry of entries) {
    if (typeof entry.figure === "number" || !/[.,]/.test(entry.figure)) continue;
    const byPoint = !Number.isNaN(readFigure(entry.figure, "."));
    const byComma = !Number.isNaN(readFigure(entry.figure, ","));
    if (byPoint && byComma) unclear ??= entry;
    else if (byPoint || byComma) needs[byPoint ? "point" : "comma"]++;
  }
  if (needs.point + needs.comma === 0) return { mark: ".", unclear };
  return { mark: needs.comma > needs.point ? "," : "." };
}
