/** Turns the rows under the headings into items' values. */
import type { DecimalMark } from "../common";
import { DEFAULT_UNIT, stockItemFields, type StockItemFields } from "../stock";
import { cellText, damageTo, isFilled, plainText, quoted, type Cell, type Table } from "./cells";
import type { Layout, Places } from "./layout";
import { figureIn, readFigure, type Figure } from "./numbers";
import { FIELD_HEADINGS, IMPORT_FIELDS, type ImportField, type ImportProblem, type RowNote } from "./schemas";
import { categoryCalled, sameness, saysTotal } from "./words";

/** A blank cell gives no value, so it changes nothing. */
export interface ListedItem {
  row: number;
  values: Partial<StockItemFields> & { name: string };
}

export interface Findings {
  problems: ImportProblem[];
  notes: RowNote[];
}

const NUMBER_FIELDS = ["qty", "reorderLevel", "cost", "price"] as const;
const MARK_NAMES = { ".": "point", ",": "comma" };

const cellAt = (cells: Cell[], place: number | undefined): Cell => cells[place ?? -1] ?? "";

export function figuresOf(cells: Cell[], places: Places): Map<ImportField, Figure> {
  const unit = plainText(cellAt(cells, places.unit)) || DEFAULT_UNIT;
  return new Map(
    NUMBER_FIELDS.filter((field) => isFilled(cellAt(cells, places[field]))).map((field) => [
      field,
      figureIn(cellAt(cells, places[field]), field === "cost" || field === "price" ? null : unit),
    ]),
  );
}

/** Leaves out, each with a note, the rows that are a list's furniture and not its items. */
export function itemRowsOf({ titles, headings, body, places, columns }: Layout, { notes }: Findings): Table {
  const skip = ({ row, cells }: Table[number], what: string): void =>
    void notes.push({ row, message: `Skipped as ${what}: ${quoted(cells.find(isFilled))}.` });
  for (const title of titles) skip(title, "a title");

  const isLone = ({ cells }: Table[number]): boolean =>
    columns.length > 1 && cells.filter(isFilled).length === 1;
  const lastFull = body.findLastIndex((line) => !isLone(line));
  // Lone cells after a gap at the very end are remarks, such as "Printed on 5 January".
  const gap = body.findIndex(({ row }, at) => at > lastFull && row > (body[at - 1]?.row ?? row) + 1);
  const remarksFrom = lastFull >= 0 && gap >= 0 ? gap : body.length;
  const repeatsHeadings = (cells: Cell[]): boolean =>
    headings?.every((heading, place) => sameness(cellText(heading)) === sameness(cellText(cells[place]))) ??
    false;

  function furnitureKind(line: Table[number], at: number): string | undefined {
    const labels = [places.name, places.sku, places.category, places.unit]
      .map((place) => cellText(cellAt(line.cells, place)))
      .filter(Boolean);
    const lead = cellText(line.cells.find(isFilled));
    if (at >= remarksFrom) return "a remark";
    if (!/[\p{L}\p{N}]/u.test(line.cells.map((cell) => cellText(cell)).join(""))) return "a dividing line";
    if (repeatsHeadings(line.cells)) return "repeated headings";
    if (labels.length <= 1 && saysTotal(labels[0] ?? lead)) return "a total";
    return isLone(line) && categoryCalled(lead) ? "a group's heading" : undefined;
  }

  return body.filter((line, at) => {
    const kind = furnitureKind(line, at);
    if (kind) skip(line, kind);
    return !kind;
  });
}

/** Undefined for a row with a problem. */
export function readRow(
  { row, cells }: Table[number],
  places: Places,
  mark: DecimalMark,
  { problems }: Findings,
): ListedItem | undefined {
  const known = problems.length;
  const refuse = (message: string): void => void problems.push({ row, message });
  const figures = figuresOf(cells, places);
  const values: Record<string, unknown> = {};
  for (const field of IMPORT_FIELDS) {
    const cell = cellAt(cells, places[field]);
    if (field !== "name" && !isFilled(cell)) continue;
    const figure = figures.get(field);
    const damage = damageTo(cell, figure === undefined);
    const value = figure === undefined ? plainText(cell) : readFigure(figure, mark);
    if (damage) {
      refuse(`${FIELD_HEADINGS[field]} ${damage}`);
    } else if (field === "category") {
      const category = categoryCalled(plainText(cell));
      if (category) values.category = category;
    } else if (figure !== undefined && Number.isNaN(value)) {
      const hasOtherMark = !Number.isNaN(readFigure(figure, mark === "." ? "," : "."));
      const fault = hasOtherMark ? `does not fit this file's decimal ${MARK_NAMES[mark]}` : "is not a number";
      refuse(`${FIELD_HEADINGS[field]} ${quoted(cell)} ${fault}.`);
    } else {
      const { data, error } = stockItemFields.shape[field].safeParse(value);
      if (error)
        refuse(`${error.issues[0]?.message}${isFilled(cell) ? ` The file has ${quoted(cell)}.` : ""}`);
      values[field] = data;
    }
  }
  return problems.length === known ? { row, values: values as ListedItem["values"] } : undefined;
}
