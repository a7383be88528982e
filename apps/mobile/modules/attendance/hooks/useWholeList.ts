import { LIMITS } from "@bqs/domain/common";
import { useEffect, useRef } from "react";
import { useConnection, useServerList } from "@/common/services";

/** Follows a list to its last page. `all` is undefined until then; offline it is what the phone has. */
export function useWholeList<Item>(
  path: string,
  filters?: Record<string, string>,
): { all: Item[] | undefined; error: Error | null } {
  const { items, first, hasMore, loadMore, error } = useServerList<Item>(path, {
    ...filters,
    limit: LIMITS.pageSize,
  });
  const { isOffline } = useConnection();
  const askedAfter = useRef<number>(undefined);
  // Once for each page, so that a failing one is not hammered, and again when the server is back.
  useEffect(() => {
    const rows = hasMore && !isOffline ? items.length : undefined;
    if (rows !== undefined && rows !== askedAfter.current) loadMore();
    askedAfter.current = rows;
  });
  return { all: first && (!hasMore || isOffline) ? items : undefined, error };
}
