/** With no signal, a search or a filter is answered from the rows that the phone already has. */
import { fold, type Page } from "@bqs/domain/common";
import type { InfiniteData } from "@tanstack/react-query";
import type { Params } from "../api";
import { queryClient, type ServerKey } from "../queryClient";
import { askedAt, markAskedAt } from "./askedAt";

type Row = { id: string } & Record<string, unknown>;
type Pages = InfiniteData<Page<Row>>;

const SEARCHED = ["name", "sku", "phone", "address", "number", "title", "clientName"];
const MOST_ROWS = 100;

/** The path's unfiltered lists, the newest first. */
function wholeLists(path: string): Pages[] {
  return queryClient
    .getQueriesData<Pages>({ queryKey: [path.split("/")[1], "pages", path] })
    .filter(([key]) => Object.keys((key as ServerKey)[3]).every((name) => name === "limit"))
    .flatMap(([, data]) => data ?? [])
    .sort((a, b) => askedAt(b) - askedAt(a));
}

function rowsOf(lists: Pages[]): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const row of lists.flatMap(({ pages }) => pages.flatMap((page) => page.items))) {
    if (!rows.has(row.id)) rows.set(row.id, row);
  }
  return rows;
}

/** A thing as its list showed it, for when its own page was never opened. */
export function knownRow<Item>(path: string, id: string | undefined): Item | undefined {
  return id ? (rowsOf(wholeLists(path)).get(id) as Item | undefined) : undefined;
}

/** Gives nothing when no row matches, since the server may well have one that does. */
export function knownPage<Reply>(path: string, { q, limit: _limit, ...filters }: Params): Reply | undefined {
  const lists = wholeLists(path);
  const words = fold(String(q ?? "")).split(/\s+/);
  const matches = (row: Row): boolean => {
    const text = fold(...SEARCHED.map((name) => row[name] as string | undefined));
    return (
      words.every((word) => text.includes(word)) &&
      Object.entries(filters).every(([name, value]) => row[name] === value)
    );
  };
  const items = [...rowsOf(lists).values()].filter(matches).slice(0, MOST_ROWS);
  if (items.length === 0) return undefined;
  return markAskedAt({ ...lists[0]?.pages[0], items, nextCursor: null } as Reply, askedAt(lists.at(-1)));
}
