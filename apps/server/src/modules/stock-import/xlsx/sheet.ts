import { LIMITS } from "@bqs/domain/common";
import { isFilled, NOT_CALCULATED, type Cell, type Table } from "@bqs/domain/stock-import";
import { addRow, allowance, LAST_COLUMN, MOST_LINES, requireWidth, tooMuch } from "../tables";
import type { Archive } from "./archive";
import type { NumberReader } from "./formats";

const MOST_SHARED_TEXTS = 1_000_000;
/** A few bytes of a workbook can stand for a wide row or a long text, so what they unfold to is counted. */
const MOST_CELLS = MOST_LINES * LIMITS.importColumns;
const MOST_CHARACTERS = 20_000_000;

/** What a sheet's cells refer to by number. */
interface Lookups {
  texts: string[];
  styles: (NumberReader | undefined)[];
}

interface StoredCell {
  type: string;
  style: number;
  content: string;
  hasFormula: boolean;
}

/** A workbook writes a control character as `_x000D_`. */
const unescaped = (text: string): string =>
  text.replace(/_x([\dA-F]{4})_/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));

export async function readSharedTexts(archive: Archive, part: string): Promise<string[]> {
  const texts: string[] = [];
  let content = "";
  await archive.read(part, {
    text: (text) => (content += text),
    close(tag) {
      if (tag !== "si") return;
      if (texts.push(unescaped(content)) > MOST_SHARED_TEXTS) throw tooMuch();
      content = "";
    },
  });
  return texts;
}

function valueOf({ type, style, content, hasFormula }: StoredCell, { texts, styles }: Lookups): Cell {
  // As a blank, a formula that was never calculated would pass for "no change".
  if (content === "") return hasFormula && type !== "str" ? NOT_CALCULATED : "";
  if (type === "b") return String(content === "1");
  if (type === "d") return new Date(content);
  if (type !== "s" && type !== "n") return unescaped(content);
  const number = Number(content);
  const value = type === "s" ? texts[number] : (styles[style]?.(number) ?? number);
  if (value === undefined || Number.isNaN(number)) throw new Error("A cell's value is not of its type.");
  return value;
}

/** 1 for `A7`, 27 for `AA7`. */
const columnOf = (address: string): number =>
  [...address.replace(/\d+$/, "")].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** Gives the reader of one workbook's sheets. A row or a cell without an address follows the one before it. */
export function sheetReader(archive: Archive, lookups: Lookups): (part: string) => Promise<Table> {
  const [spendCells, spendCharacters] = [allowance(MOST_CELLS), allowance(MOST_CHARACTERS)];
  return async (part) => {
    const table: Table = [];
    let [row, column] = [0, 0];
    let cells: Cell[] = [];
    let cell: StoredCell | undefined;
    await archive.read(part, {
      open(tag, { r: address, t: type = "n", s: style = 0 }, parent) {
        if (parent === "sheetData") {
          [row, column, cells] = [Number(address) || row + 1, 0, []];
        } else if (tag === "c") {
          column = address ? columnOf(address) : column + 1;
          if (column > LAST_COLUMN) throw tooMuch();
          cell = { type, style: Number(style), content: "", hasFormula: false };
        } else if (tag === "f" && cell) {
          cell.hasFormula = true;
        } else if (tag === "is" && cell) {
          // Some programs write the text twice, first as a value.
          cell.content = "";
        }
      },
      text: (text) => cell && (cell.content += text),
      close(tag) {
        if (tag === "row") {
          spendCells(cells.length);
          addRow(table, row, cells);
        }
        if (tag !== "c" || !cell) return;
        const value = valueOf(cell, lookups);
        cell = undefined;
        if (typeof value === "string") spendCharacters(value.length);
        if (!isFilled(value)) return;
        requireWidth(row, column);
        while (cells.length < column) cells.push("");
        cells[column - 1] = value;
      },
    });
    return table;
  };
}
