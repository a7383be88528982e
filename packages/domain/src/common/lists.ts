import { z } from "zod";
import * as field from "./fields";
import { LIMITS } from "./limits";

/** What every list route takes. A feature extends it with its own filters. */
export const listQuery = z.object({
  limit: z.coerce
    .number({ error: "Limit must be a number." })
    .pipe(field.wholeNumber("Limit", 1, LIMITS.pageSize))
    .default(50),
  cursor: field.text("Cursor", 4000).optional(),
  q: field.text("Search").optional(),
  archived: field.queryFlag("Archived").default(false),
});
export type ListQuery = z.output<typeof listQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list's `counts`, from a query that groups by status. A status with no rows counts 0. */
export function tally<Status extends string>(
  statuses: readonly Status[],
  groups: readonly { status: Status; count: number }[],
): Record<Status | "all", number> {
  const counts = statuses.map((status) => [
    status,
    groups.find((group) => group.status === status)?.count ?? 0,
  ]);
  return Object.fromEntries([["all", groups.reduce((sum, { count }) => sum + count, 0)], ...counts]);
}

/** Text without case or accents, for searching and sorting alike on every database. */
export function fold(...parts: readonly (string | null | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join(" ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[đłøıßæœς]/g, (letter) => UNACCENTED[letter] ?? letter);
}

/** Letters that Unicode does not split into a base and an accent. */
const UNACCENTED: Record<string, string> = {
  đ: "d",
  ł: "l",
  ø: "o",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};
