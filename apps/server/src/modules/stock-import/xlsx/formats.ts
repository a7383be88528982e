import { DAY_MS } from "@bqs/domain/common";
import type { Cell } from "@bqs/domain/stock-import";
import { format, getFormatInfo } from "numfmt";
import { tooMuch } from "../tables";
import type { Archive } from "./archive";

/** A little above what Excel allows. */
const MOST = { styles: 100_000, codes: 1000, codeLength: 255 };
/** The formats that a workbook names by number alone. The others change nothing about how a cell is read. */
const BUILT_IN: [first: number, last: number, code: string][] = [
  [1, 1, "0"],
  [2, 2, "0.00"],
  [14, 22, "yyyy-mm-dd"],
  [27, 36, "yyyy-mm-dd"],
  [45, 47, "mm:ss"],
  [50, 58, "yyyy-mm-dd"],
];

/** Gives a stored number the meaning that its cell's style gives it. */
export type NumberReader = (value: number) => Cell;

function readerOf(code: string, dayZero: number): NumberReader | undefined {
  const { isDate, type } = getFormatInfo(code);
  if (isDate) return (value) => new Date(dayZero + value * DAY_MS);
  // Grouping and exponents only present a number, while `000` or `"B-"00` is part of a SKU.
  if (type !== "number") return undefined;
  const show = (value: number): string => format(code, value, { throws: false, nbsp: false });
  return (value) => ({ value, show });
}

/** By a cell's style number. */
export async function readStyles(
  archive: Archive,
  part: string,
  dayZero: number,
): Promise<(NumberReader | undefined)[]> {
  const readers = new Map<number, NumberReader | undefined>();
  for (const [first, last, code] of BUILT_IN) {
    for (let id = first; id <= last; id++) readers.set(id, readerOf(code, dayZero));
  }
  const styles: (NumberReader | undefined)[] = [];
  await archive.read(part, {
    open(_tag, { numFmtId, formatCode = "" }, parent) {
      if (parent === "numFmts") {
        readers.set(Number(numFmtId), readerOf(formatCode.slice(0, MOST.codeLength), dayZero));
      }
      if (parent === "cellXfs") styles.push(readers.get(Number(numFmtId)));
      if (styles.length > MOST.styles || readers.size > MOST.codes) throw tooMuch();
    },
  });
  return styles;
}
