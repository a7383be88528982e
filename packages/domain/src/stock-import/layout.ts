/** Finds the headings in a table, and the column of each field. */
import { LIMITS } from "../common";
import { cellText, isFilled, quoted, type Cell, type Table } from "./cells";
import {
  FIELD_HEADINGS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportLayout,
  type ImportOptions,
  type ImportProblem,
} from "./schemas";
import { meaningOf, sameness } from "./words";

export const HEADING_SEARCH_ROWS = 50;

export type Places = Partial<Record<ImportField, number>>;

export interface Layout extends Pick<ImportLayout, "headingRow" | "firstRow" | "columns" | "mapping"> {
  headings?: Cell[];
  titles: Table;
  body: Table;
  places: Places;
  problems: ImportProblem[];
}

const filledCount = (cells: Cell[]): number => cells.filter(isFilled).length;
const looksNumeric = (cell: Cell): boolean => /^[^\p{L}]*\d[^\p{L}]*$/u.test(cellText(cell).slice(0, 40));

/** The row that names the most fields. With a score of 0, `at` is only where the titles seem to end. */
export function findHeadings(table: Table, mapping: ColumnMapping = {}): { at: number; score: number } {
  const given = new Set(Object.values(mapping).flatMap((heading) => (heading ? sameness(heading) : [])));
  const top = table.slice(0, HEADING_SEARCH_ROWS).map(({ cells }) => cells);
  const widths = top.map(filledCount);
  const isMostlyWide = widths.filter((width) => width > 1).length * 2 >= widths.length;
  const start = isMostlyWide
    ? Math.max(
        0,
        widths.findIndex((width) => width > 1),
      )
    : 0;
  let best = { at: start, score: 0 };
  top.forEach((cells, at) => {
    const texts = cells.map((cell) => cellText(cell));
    const known = texts.flatMap((text) =>
      given.has(sameness(text)) ? text : (meaningOf(text)?.field ?? []),
    );
    const score = new Set(known).size;
    // One known word alone may be a title, such as "Stock", or an item far down the list.
    const isPlaced = isMostlyWide
      ? at === start
      : at < 5 && texts.some((text) => meaningOf(text)?.field === "name");
    const isCredible = score > 1 || ((isPlaced || given.size > 0) && !cells.some(looksNumeric));
    if (isCredible && score > best.score) best = { at, score };
  });
  return best;
}

function columnLetter(index: number): string {
  return (
    (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26))
  );
}

/** Every column that holds anything, each under a heading of its own. */
function columnsOf(
  headings: Cell[],
  body: Table,
): { place: number; text: string; heading: string; example: string }[] {
  const examples: string[] = [];
  for (const { cells } of body) cells.forEach((cell, place) => (examples[place] ||= cellText(cell)));
  const taken = new Set<string>();
  return Array.from({ length: Math.max(headings.length, examples.length) }, (_, place) => {
    const text = cellText(headings[place]).slice(0, LIMITS.name);
    const letter = `Column ${columnLetter(place)}`;
    const heading = taken.has(sameness(text)) ? `${text} (${letter})` : text;
    if (text) taken.add(sameness(text));
    return {
      place,
      text,
      heading: heading || letter,
      example: (examples[place] ?? "").slice(0, LIMITS.name),
    };
  }).filter(({ text, example }) => text || example);
}

export function layOut(table: Table, { mapping: given = {}, headingRow }: ImportOptions): Layout {
  const found = findHeadings(table, given);
  const chosen = headingRow ? table.findIndex(({ row }) => row >= headingRow) : -1;
  const at = chosen >= 0 ? chosen : found.at;
  const [first, second] = table.slice(at, at + 2);
  // Headings in words that we do not know still stand out above numbers.
  const standsOut = !first?.cells.some(looksNumeric) && Boolean(second?.cells.some(looksNumeric));
  const hasHeadings = headingRow === undefined ? found.score > 0 || standsOut : chosen >= 0;
  const headings = hasHeadings ? first?.cells : undefined;
  const body = table.slice(hasHeadings ? at + 1 : at);
  const columns = columnsOf(headings ?? [], body);
  const firstRow = first?.row ?? 1;

  const problems: ImportProblem[] = [];
  const ask = (message: string): void => void problems.push({ row: firstRow, message, settledBy: "mapping" });
  const headed = (heading: string): (typeof columns)[number] | undefined =>
    columns.find((column) => sameness(column.heading) === sameness(heading));
  const claimed = Object.values(given).map((heading) => heading && headed(heading));
  const places: Places = {};
  const mapping: Layout["mapping"] = {};
  for (const field of IMPORT_FIELDS) {
    const wanted = given[field];
    const doubtOf = ({ text }: { text: string }): number => meaningOf(text)?.doubt ?? 0;
    const [likeliest, rival] = columns
      .filter((column) => meaningOf(column.text)?.field === field && !claimed.includes(column))
      .sort((one, other) => doubtOf(one) - doubtOf(other));
    const column = wanted === undefined ? likeliest : wanted ? headed(wanted) : undefined;
    if (wanted && !column) {
      ask(`No column is headed ${quoted(wanted)}.`);
    } else if (wanted === undefined && column && rival && doubtOf(rival) === doubtOf(column)) {
      const both = `${quoted(column.heading)} and ${quoted(rival.heading)}`;
      ask(`${both} could both be the ${FIELD_HEADINGS[field]} column. Choose one.`);
    } else if (column) {
      places[field] = column.place;
      mapping[field] = column.heading;
    } else if (field === "name") {
      ask("Choose the column that holds the item's name.");
      // So that the rest of a plain list can be checked while the question is open.
      if (columns.length === 1) places.name = columns[0]?.place;
    }
  }
  return {
    headingRow: hasHeadings ? firstRow : 0,
    firstRow,
    headings,
    titles: table.slice(0, at),
    body,
    columns: columns.map(({ heading, example }) => ({ heading, example })),
    places,
    mapping,
    problems,
  };
}
