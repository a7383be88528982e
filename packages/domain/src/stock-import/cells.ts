/** A number under a format such as `000`. As a quantity it is 7, and as a SKU `007`. */
interface FormattedNumber {
  value: number;
  show(value: number): string;
}

/** Only a workbook has numbers and dates. */
export type Cell = string | number | Date | FormattedNumber;

/** Blank rows are left out. */
export type Table = { row: number; cells: Cell[] }[];

export const NOT_CALCULATED = "#NOT CALCULATED";

const ERROR_VALUE = /^#(?:REF!|N\/A|DIV\/0!|VALUE!|NAME\?|NUM!|NULL!|SPILL!|CALC!|NOT CALCULATED)$/;
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;

/**
 * Text that an export writes behind an apostrophe: what a spreadsheet would run, and what an import
 * would take for damage. Leading apostrophes count too, so that taking one off always undoes it.
 */
export const FORMULA_LOOKALIKE = new RegExp(
  `^'*(?:[=+\\-@\\t\\r]|${ERROR_VALUE.source.slice(1)}|${SHORTENED_NUMBER.source.slice(1)})`,
);

const isFormatted = (cell: Cell): cell is FormattedNumber => typeof cell === "object" && "show" in cell;

export function numberIn(cell: Cell): number | undefined {
  if (isFormatted(cell)) return cell.value;
  return typeof cell === "number" ? cell : undefined;
}

export function cellText(cell: Cell = ""): string {
  if (typeof cell === "string") return cell.trim();
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? "date";
  // A spreadsheet shows 15 digits; the rest is float noise.
  return String(Number(numberIn(cell)?.toPrecision(15)));
}

export const isFilled = (cell: Cell = ""): boolean => typeof cell !== "string" || cell.trim() !== "";

/** As the spreadsheet shows it: without the apostrophe or the `="007"` that kept it text. */
export function plainText(cell: Cell): string {
  if (isFormatted(cell)) return cell.show(cell.value).trim();
  const text = cellText(cell);
  if (text.startsWith("'") && FORMULA_LOOKALIKE.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** What a spreadsheet program did to the cell, so that its value is lost. */
export function damageTo(cell: Cell, isText: boolean): string | undefined {
  const text = cellText(cell);
  if (cell instanceof Date) return `is the date ${text}. Format the column as text and type it again.`;
  if (ERROR_VALUE.test(text)) return `is a formula without a result (${text}).`;
  if (isText && SHORTENED_NUMBER.test(text)) return `${text} was shortened by the spreadsheet program.`;
  return undefined;
}

/** Short enough for a message. */
export function quoted(cell: Cell | undefined): string {
  const text = cellText(cell);
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
