/** What the CSV and workbook readers share. */
import { LIMITS } from "@bqs/domain/common";
import { isFilled, type Cell, type Sheet, type Table } from "@bqs/domain/stock-import";
import { invalid, Refusal } from "../../common/errors";

export interface Contents {
  sheets: Sheet[];
  encoding: string | null;
}

/** Titles, headings and totals do not count as rows, so reading stops only well past the limit. */
export const MOST_LINES = LIMITS.importRows * 1.25;

/** Where a spreadsheet program's own rows and columns end. */
const LAST_ROW = 1_048_576;
export const LAST_COLUMN = 16_384;

export const unreadable = (message: string): Refusal => invalid("file", message);

export const tooManyRows = (): Refusal =>
  unreadable(`A file can have at most ${LIMITS.importRows.toLocaleString("en-US")} rows. Split it in two.`);

export const tooMuch = (): Refusal =>
  new Refusal(413, "too_large", "This file holds too much to read. Copy only the list to a new file.");

/** Gives a function that counts what is spent, and refuses the file once that passes `most`. */
export function allowance(most: number): (spent: number) => void {
  let left = most;
  return (spent) => {
    if ((left -= spent) < 0) throw tooMuch();
  };
}

export function requireWidth(row: number, width: number): void {
  if (width <= LIMITS.importColumns) return;
  throw unreadable(`A file can have at most ${LIMITS.importColumns} columns, and row ${row} has more.`);
}

export function addRow(table: Table, row: number, cells: Cell[]): void {
  const width = cells.length > LAST_COLUMN ? cells.length : cells.findLastIndex(isFilled) + 1;
  requireWidth(row, width);
  if (width > 0) table.push({ row, cells: cells.slice(0, LIMITS.importColumns) });
  if (table.length > MOST_LINES || row > LAST_ROW) throw tooManyRows();
}
