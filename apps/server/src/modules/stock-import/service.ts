import type { StockItemFields } from "@bqs/domain/stock";
import {
  MOST_LISTED,
  planImport,
  type ImportPlan,
  type ImportQuery,
  type ImportResult,
  type ItemChange,
  type RowNote,
} from "@bqs/domain/stock-import";
import type { WriteContext } from "../../common/context";
import { everyItem, storeItems, type StoredItem } from "../stock";
import type { FileReading } from "./reading";

function firstByRow<Note extends Pick<RowNote, "row">>(notes: Note[]): Note[] {
  return notes.sort((one, other) => one.row - other.row).slice(0, MOST_LISTED);
}

/** Updates come first: they overwrite something, so they are what an owner must see. */
function listChanges({ additions, updates }: ImportPlan<StoredItem>): ItemChange[] {
  const updated = updates.slice(0, MOST_LISTED).map(({ row, item, changes }) => {
    const fields = Object.keys(changes) as (keyof StockItemFields)[];
    const before = Object.fromEntries(fields.map((field) => [field, item[field]]));
    return { row, name: item.name, values: changes, before };
  });
  const created = additions
    .slice(0, MOST_LISTED)
    .map(({ row, values }) => ({ row, name: values.name, values, before: null }));
  return [...updated, ...created];
}

export async function importItems(
  context: WriteContext,
  reading: FileReading,
  { dryRun = false, setQuantities }: ImportQuery,
): Promise<ImportResult> {
  const plan = planImport(reading.rows, await everyItem(context), { setQuantities });
  const problems = [...reading.problems, ...plan.problems];
  const notes = [...reading.notes, ...plan.notes];
  const stored = !dryRun && problems.length === 0;
  if (stored) {
    const additions = plan.additions.map(({ values }) => ({ category: "other" as const, ...values }));
    await storeItems(context, additions, plan.updates);
  }
  const counted = ({ length }: unknown[]): number => (stored || dryRun ? length : 0);
  return {
    stored,
    created: counted(plan.additions),
    updated: counted(plan.updates),
    unchanged: plan.unchanged,
    otherQuantities: plan.otherQuantities,
    problems: firstByRow(problems),
    problemCount: problems.length,
    notes: firstByRow(notes),
    noteCount: notes.length,
    changes: listChanges(plan),
    layout: { ...reading.layout, encoding: reading.encoding },
  };
}
