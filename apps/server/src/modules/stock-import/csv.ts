import { findHeadings, HEADING_SEARCH_ROWS, type ImportOptions, type Table } from "@bqs/domain/stock-import";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { addRow, tooMuch, unreadable, type Contents } from "./tables";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 131_072;
/** Longer than 200 cells of names and notes. A row is split whole before its width can be refused. */
const LONGEST_LINE = 500_000;

/** Excel's own first line, which it does not show as a row. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t]*(?:\r\n?|\n)/i;

/** The one under which the headings make sense. Titles and decimal commas mislead a guess from counts alone. */
function separatorOf(text: string, { mapping }: ImportOptions): string | undefined {
  const scores = SEPARATORS.map((delimiter) => {
    const options = { delimiter, preview: HEADING_SEARCH_ROWS, skipEmptyLines: "greedy" } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options);
    return findHeadings(
      data.map((cells, row) => ({ row, cells })),
      mapping,
    ).score;
  });
  const best = Math.max(...scores);
  return best > 0 ? SEPARATORS[scores.indexOf(best)] : undefined;
}

function refuseEndlessLine(text: string): void {
  for (let at = 0; at + LONGEST_LINE < text.length; at += LONGEST_LINE) {
    if (!/[\r\n]/.test(text.slice(at, at + LONGEST_LINE))) throw tooMuch();
  }
}

export function readCsv(file: Buffer, codePage: string, options: ImportOptions): Contents {
  // Offered more than one code page, the detector takes a short Western list for Czech or Greek.
  const candidates = { includeEncodings: ["ascii", "utf-8", "utf-16", codePage], maxBytes: file.length + 1 };
  const encoding = (options.encoding ?? chardet.detect(file, candidates).encoding ?? codePage).toLowerCase();
  if (!normalizeEncoding(encoding)) throw unreadable(`The encoding ${encoding} cannot be read.`);
  const decoded = legacyHookDecode(file, encoding);
  if (/\0|^\s*(?:<(?:\?xml|html|!doctype|table)|%PDF)/i.test(decoded)) {
    throw unreadable("This is not a CSV or xlsx file. Save the list as xlsx, or as CSV in UTF-8.");
  }
  const [separatorLine = "", declared] = SEPARATOR_LINE.exec(decoded) ?? [];
  const text = decoded.slice(separatorLine.length);
  refuseEndlessLine(text);

  const table: Table = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: declared ?? separatorOf(text, options),
    // Also reads CRLF, since cells are trimmed, and so a file that mixes the two.
    newline: text.includes("\n") ? "\n" : "\r",
    delimitersToGuess: SEPARATORS,
    // The fast mode splits all of the file before the first row can be refused.
    fastMode: false,
    step({ data, errors }) {
      row++;
      if (errors.some(({ type }) => type === "Quotes")) {
        throw unreadable(`Row ${row} has a quotation mark that is not closed where its cell ends.`);
      }
      addRow(table, row, data);
    },
  });
  return { sheets: [{ name: null, table }], encoding };
}
