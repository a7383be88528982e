import { z } from "zod";
import { field, LIMITS } from "../common";

/** In the order of an export's columns. */
export const IMPORT_FIELDS = [
  "name",
  "sku",
  "category",
  "unit",
  "qty",
  "reorderLevel",
  "cost",
  "price",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** An export's headings, which also name the fields in messages. */
export const FIELD_HEADINGS: Record<ImportField, string> = {
  name: "Name",
  sku: "SKU",
  category: "Category",
  unit: "Unit",
  qty: "Quantity",
  reorderLevel: "Reorder level",
  cost: "Cost",
  price: "Selling price",
};

/** How many problems, notes and changes an answer lists. Its counts cover them all. */
export const MOST_LISTED = 200;

/** Field to heading. Null leaves a field out, and a field that is not named is recognised. */
const columnMapping = z.partialRecord(z.enum(IMPORT_FIELDS), z.string().nullable());
export type ColumnMapping = z.output<typeof columnMapping>;

function readMapping(json: string, context: z.RefinementCtx): ColumnMapping {
  try {
    return columnMapping.parse(JSON.parse(json));
  } catch {
    const message = `Mapping must be JSON that gives a heading for any of: ${IMPORT_FIELDS.join(", ")}.`;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  }
}

export const importBody = z.object({
  file: z
    .unknown()
    .refine((file) => file instanceof Uint8Array, "File is required, as a part of a multipart form.")
    .transform((file) => file as Uint8Array),
  mapping: field.note("Mapping").transform(readMapping).optional(),
});

export const importQuery = z.object({
  dryRun: field.queryFlag("Dry run").optional(),
  setQuantities: field.queryFlag("Set quantities").optional(),
  mergeRepeats: field.queryFlag("Merge repeats").optional(),
  decimalMark: z.enum([".", ","], { error: "Decimal mark must be a point or a comma." }).optional(),
  sheet: z.string().max(LIMITS.name).optional(),
  encoding: field.requiredText("Encoding").optional(),
  /** 0 says that the file has no headings. */
  headingRow: z.coerce
    .number({ error: "Heading row must be a number." })
    .pipe(field.wholeNumber("Heading row", 0, LIMITS.importRows))
    .optional(),
});
export type ImportQuery = z.output<typeof importQuery>;
export type ImportOptions = ImportQuery & { mapping?: ColumnMapping };

/** Rows are numbered as a spreadsheet program shows them. */
const rowNote = z.object({ row: z.number(), message: z.string() });
export type RowNote = z.output<typeof rowNote>;

const importProblem = rowNote.extend({
  /** The option that settles it, where the file need not be edited. */
  settledBy: z.enum(["mapping", "decimalMark", "sheet", "encoding", "mergeRepeats"]).optional(),
});
export type ImportProblem = z.output<typeof importProblem>;

const itemValues = z.partialRecord(z.enum(IMPORT_FIELDS), z.union([z.string(), z.number()]));

const itemChange = z.object({
  row: z.number(),
  name: z.string(),
  /** All that the file gives for a new item, or what differs for an existing one. */
  values: itemValues,
  /** Null for a new item. */
  before: itemValues.nullable(),
});
export type ItemChange = z.output<typeof itemChange>;

const importLayout = z.object({
  /** A workbook's sheets that hold anything; none for a CSV file. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** Null for a workbook. */
  encoding: z.string().nullable(),
  headingRow: z.number(),
  /** The row that holds the headings, or would. */
  firstRow: z.number(),
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  mapping: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
  /** A number from the file that reads differently under each decimal mark, where no other number tells. */
  unclearNumber: z.string().nullable(),
});
export type ImportLayout = z.output<typeof importLayout>;

export const importResult = z.object({
  stored: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Existing items whose quantity in the file is not what is on hand. */
  otherQuantities: z.number(),
  problems: z.array(importProblem),
  problemCount: z.number(),
  /** What was skipped or assumed. Notes stop nothing. */
  notes: z.array(rowNote),
  noteCount: z.number(),
  changes: z.array(itemChange),
  layout: importLayout,
});
export type ImportResult = z.output<typeof importResult>;
