/** Matches a file's rows with the items in stock, and says what would change. */
import type { StockItemFields } from "../stock";
import { quoted } from "./cells";
import type { Findings, ListedItem } from "./rows";
import { IMPORT_FIELDS, type ImportField } from "./schemas";
import { sameness } from "./words";

export type KnownItem = StockItemFields & { archived: boolean };

export interface ImportPlan<Item> extends Findings {
  additions: ListedItem[];
  updates: { row: number; item: Item; changes: Partial<StockItemFields> }[];
  unchanged: number;
  otherQuantities: number;
}

const skuKey = (sku = ""): string => sku.toLowerCase();
const withoutZeros = (sku = ""): string => sku.replace(/^0+/, "");

function groupByName<Value>(values: Iterable<Value>, nameOf: (value: Value) => string): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const name = sameness(nameOf(value));
    const group = groups.get(name) ?? [];
    group.push(value);
    groups.set(name, group);
  }
  return groups;
}

/** A name or SKU that is only written differently is no change. */
function differences({ values }: ListedItem, item: KnownItem): ImportField[] {
  return IMPORT_FIELDS.filter((field) => {
    const [given, stored] = [values[field], item[field]];
    if (given === undefined || given === stored) return false;
    return typeof given === "number" || sameness(given) !== sameness(String(stored));
  });
}

/** Of the items with one name, those that a row without a SKU most plausibly means. */
function likeliest<Item extends KnownItem>(namesakes: Item[]): Item[] {
  const doubtOf = ({ archived, sku }: Item): number => (archived ? 2 : 0) + (sku ? 1 : 0);
  const least = namesakes.reduce((doubt, item) => Math.min(doubt, doubtOf(item)), Infinity);
  return namesakes.filter((item) => doubtOf(item) === least);
}

/** Each row's item, or null for a new one. A row with a problem is left out. */
function matchRows<Item extends KnownItem>(
  rows: ListedItem[],
  items: Item[],
  { problems }: Findings,
): Map<ListedItem, Item | null> {
  const matches = new Map<ListedItem, Item | null>();
  const unclaimed = new Set(items);
  const match = (line: ListedItem, item?: Item): void => {
    matches.set(line, item ?? null);
    if (item) unclaimed.delete(item);
  };
  const refuseRepeat = ({ row }: ListedItem, first: ListedItem, what: string): void =>
    void problems.push({ row, message: `${what} repeats row ${first.row}.`, settledBy: "mergeRepeats" });

  const bySku = new Map(items.map((item) => [skuKey(item.sku), item]));
  const firstWithSku = new Map<string, ListedItem>();
  const withNewSku: ListedItem[] = [];
  for (const line of rows.filter(({ values }) => values.sku)) {
    const key = skuKey(line.values.sku);
    const first = firstWithSku.get(key);
    if (first) refuseRepeat(line, first, `SKU ${quoted(line.values.sku)}`);
    else if (bySku.has(key)) match(line, bySku.get(key));
    else withNewSku.push(line);
    firstWithSku.set(key, first ?? line);
  }

  const byName = groupByName(unclaimed, ({ name }) => name);
  const withoutSku = rows.filter(({ values }) => !values.sku);
  for (const [name, lines] of groupByName(withoutSku, ({ values }) => values.name)) {
    const [first, ...repeats] = lines as [ListedItem, ...ListedItem[]];
    const namesakes = likeliest(byName.get(name) ?? []);
    // An export lists namesakes in this same order.
    const isExported = lines.every(
      (line, at) => namesakes[at] && differences(line, namesakes[at]).length === 0,
    );
    if (isExported) {
      lines.forEach((line, at) => match(line, namesakes[at]));
    } else if (namesakes.length > 1) {
      const message = `${namesakes.length} items in stock are called ${quoted(first.values.name)}. Give each a SKU.`;
      for (const { row } of lines) problems.push({ row, message });
    } else {
      match(first, namesakes[0]);
      for (const line of repeats) refuseRepeat(line, first, quoted(line.values.name));
    }
  }

  const byShortSku = new Map([...unclaimed].map((item) => [withoutZeros(item.sku), item]));
  const lackingSku = groupByName([...unclaimed].filter(({ sku }) => !sku).reverse(), ({ name }) => name);
  for (const line of withNewSku) {
    const { name, sku } = line.values;
    const padded = byShortSku.get(withoutZeros(sku));
    if (padded?.sku && sameness(padded.name) === sameness(name)) {
      const fix = "Format the SKU column as text, so that it keeps its leading zeros.";
      problems.push({
        row: line.row,
        message: `${quoted(name)} has the SKU ${padded.sku}, not ${sku}. ${fix}`,
      });
    } else {
      match(line, lackingSku.get(sameness(name))?.pop());
    }
  }
  return matches;
}

/** `items` are in the Stock list's order. */
export function planImport<Item extends KnownItem>(
  rows: ListedItem[],
  items: Item[],
  { setQuantities = false },
): ImportPlan<Item> {
  const plan: ImportPlan<Item> = {
    additions: [],
    updates: [],
    unchanged: 0,
    otherQuantities: 0,
    problems: [],
    notes: [],
  };
  const matches = matchRows(rows, items, plan);
  for (const line of rows) {
    const { row, values } = line;
    const item = matches.get(line);
    if (item === null) plan.additions.push(line);
    if (!item) continue;
    if (item.archived) plan.notes.push({ row, message: `${quoted(item.name)} is archived, and stays so.` });
    const differing = differences(line, item);
    if (differing.includes("qty")) plan.otherQuantities++;
    const changed = differing.filter((field) => setQuantities || field !== "qty");
    const changes = Object.fromEntries(changed.map((field) => [field, values[field]]));
    if (changed.length > 0) plan.updates.push({ row, item, changes });
    else plan.unchanged++;
  }
  return plan;
}
