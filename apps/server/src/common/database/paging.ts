import { fold, type Page } from "@bqs/domain/common";
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";
import { z } from "zod";
import { invalid } from "../errors";

export interface Order {
  /** Text columns that are never null, the last one unique. Each must be selected under its own name. */
  by: readonly string[];
  direction: "asc" | "desc";
}

const cursorValues = z.array(z.string().refine((value) => !value.includes("\0")));

export function writeCursor(values: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

export function readCursor(cursor: string, length: number): string[] {
  try {
    return cursorValues.length(length).parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid("cursor", "Cursor is not one that this list gave out.");
  }
}

/** One page by keyset, which costs the same however deep it is. */
export async function fetchPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { by, direction }: Order,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Item>> {
  const columns = by.map((column) => sql.ref(column));
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(limit + 1);
  if (cursor) {
    const beyond = sql.raw(direction === "asc" ? ">" : "<");
    page = page.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`,
    );
  }
  const rows: Item[] = await page.execute();
  const items = rows.slice(0, limit);
  const last = items.at(-1) as Record<string, unknown>;
  const position = (): unknown[] => by.map((column) => last[column.slice(column.indexOf(".") + 1)]);
  return { items, nextCursor: rows.length > limit ? writeCursor(position()) : null };
}

/** True when each word of the search stands in one of the columns, which hold `fold`ed text. */
export function matchesSearch(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  const words = fold(search).split(/\s+/).slice(0, 20);
  const matchesWord = (word: string): RawBuilder<unknown> => {
    const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
    const tests = columns.map((column) => sql`${sql.ref(column)} like ${pattern} escape '!'`);
    return sql`(${sql.join(tests, sql` or `)})`;
  };
  return sql<SqlBool>`${sql.join(words.map(matchesWord), sql` and `)}`;
}
