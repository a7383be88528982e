/** From a file's tables to items' values. Nothing here knows what is in stock. */
import { Quantity } from "../common";
import { stockItemFields } from "../stock";
import { cellText, isFilled, quoted, type Table } from "./cells";
import { findHeadings, layOut, type Layout } from "./layout";
import { readFigure, settleMark } from "./numbers";
import { figuresOf, itemRowsOf, readRow, type Findings, type ListedItem } from "./rows";
import { FIELD_HEADINGS, IMPORT_FIELDS, type ImportLayout, type ImportOptions } from "./schemas";
import { categoryCalled, sameness } from "./words";

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  table: Table;
}

export interface Reading extends Findings {
  layout: Omit<ImportLayout, "encoding">;
  rows: ListedItem[];
  /** Rows that hold an item, those with problems too. */
  rowCount: number;
}

function chooseSheet(sheets: Sheet[], options: ImportOptions, { problems, notes }: Findings): Sheet {
  const ranked = sheets
    .map((sheet) => ({ ...sheet, score: findHeadings(sheet.table, options.mapping).score }))
    .sort((one, other) => other.score - one.score);
  const named = ranked.find(({ name }) => name === options.sheet);
  const sheet = named ?? ranked[0] ?? { name: null, table: [] };
  const others = ranked.filter((other) => other !== sheet);
  const ask = (message: string): void => void problems.push({ row: 1, message, settledBy: "sheet" });
  if (options.sheet !== undefined && !named && sheet.name !== null) {
    ask(`No sheet with anything on it is called ${quoted(options.sheet)}.`);
  } else if (!named && others.some(({ score }) => score > 1)) {
    ask("Several sheets hold a list. Choose one, and import the others after it.");
  } else if (others.length > 0) {
    notes.push({ row: 1, message: `Only the sheet ${quoted(sheet.name ?? "")} is read.` });
  }
  return sheet;
}

/** In a CSV file, a separator inside a value pushes the cells after it into the wrong columns. */
function checkWidths(lines: Table, { headings }: Layout, { problems, notes }: Findings): void {
  if (!headings) return;
  const width = headings.findLastIndex(isFilled) + 1;
  for (const { row, cells } of lines) {
    if (cells.slice(headings.length).some(isFilled)) {
      const fix = "Put a value that holds the separator in quotes.";
      problems.push({ row, message: `Has ${cells.length} cells under ${headings.length} headings. ${fix}` });
    } else if (cells.length < width) {
      notes.push({
        row,
        message: `Has only ${cells.length} of ${width} cells. The last ones count as blank.`,
      });
    }
  }
}

function noteAssumptions(lines: Table, { places }: Layout, { notes }: Findings): void {
  const unknownCategories = new Set<string>();
  const hasOtherFields = Object.keys(places).length > 1;
  for (const { row, cells } of lines) {
    const category = cellText(cells[places.category ?? -1]);
    if (category && !unknownCategories.has(category) && !categoryCalled(category)) {
      unknownCategories.add(category);
      notes.push({ row, message: `New items of the category ${quoted(category)} go under Other.` });
    }
    const name = cells[places.name ?? -1];
    if (hasOtherFields && isFilled(name) && cells.filter(isFilled).length === 1) {
      notes.push({ row, message: `${quoted(name)} stands alone on its row, and is taken as an item.` });
    }
  }
}

/** Rows for the same item become one, with their quantities added up. They must agree on the rest. */
function mergeRepeats(rows: ListedItem[], { problems, notes }: Findings): ListedItem[] {
  const merged = new Map<string, ListedItem>();
  for (const { row, values } of rows) {
    const key = values.sku ? `sku ${values.sku.toLowerCase()}` : `name ${sameness(values.name)}`;
    const first = merged.get(key);
    if (!first) {
      merged.set(key, { row, values });
      continue;
    }
    const disputed = IMPORT_FIELDS.find((field) => {
      const [one, other] = [first.values[field], values[field]];
      if (field === "qty" || one === undefined || other === undefined) return false;
      return sameness(String(one)) !== sameness(String(other));
    });
    const qty = Quantity.sum([first.values.qty ?? 0, values.qty ?? 0]);
    const fault = disputed
      ? `${FIELD_HEADINGS[disputed]} differs.`
      : stockItemFields.shape.qty.safeParse(qty).error?.issues[0]?.message;
    if (fault) {
      problems.push({ row, message: `Cannot be merged with row ${first.row}. ${fault}` });
    } else {
      first.values = { ...values, ...first.values, ...(values.qty !== undefined && { qty }) };
      notes.push({ row, message: `Merged with row ${first.row}: ${quoted(values.name)}.` });
    }
  }
  return [...merged.values()];
}

export function readSheets(sheets: Sheet[], options: ImportOptions): Reading {
  const findings: Findings = { problems: [], notes: [] };
  const sheet = chooseSheet(sheets, options, findings);
  const layout = layOut(sheet.table, options);
  const { places, headingRow, firstRow, columns, mapping } = layout;
  findings.problems.push(...layout.problems);
  const lines = itemRowsOf(layout, findings);
  if (sheet.name === null) checkWidths(lines, layout, findings);
  noteAssumptions(lines, layout, findings);

  const { mark, unclear } = settleMark(
    lines.flatMap(({ row, cells }) =>
      [...figuresOf(cells, places).values()].map((figure) => ({ row, figure })),
    ),
  );
  if (unclear && !options.decimalMark) {
    const readings = `${readFigure(unclear.figure, ".")} or ${readFigure(unclear.figure, ",")}`;
    const message = `${quoted(unclear.figure)} could be ${readings}. Choose the file's decimal mark.`;
    findings.problems.push({ row: unclear.row, message, settledBy: "decimalMark" });
  }
  const readable = places.name === undefined ? [] : lines;
  const rows = readable.flatMap((line) => readRow(line, places, options.decimalMark ?? mark, findings) ?? []);
  return {
    rows: options.mergeRepeats ? mergeRepeats(rows, findings) : rows,
    ...findings,
    rowCount: lines.length,
    layout: {
      sheets: sheets.flatMap(({ name }) => name ?? []),
      sheet: sheet.name,
      headingRow,
      firstRow,
      columns,
      mapping,
      unclearNumber: unclear ? String(unclear.figure) : null,
    },
  };
}
