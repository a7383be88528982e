import type { StockItemDetail, StockItemPage } from "@bqs/domain/stock";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { ApiError, useServerData } from "@/common/services";
import { askedAt } from "@/common/services/cache/askedAt";
import { knownPage } from "@/common/services/cache/knownRows";
import { useWithQueued } from "@/common/services/queue";

export const itemPath = (id: string): string => `/stock-items/${id}`;

/** With no signal, an item that was never opened is taken from the stock list, so that it can still be moved. */
export function useItem(id: string): Pick<UseQueryResult<StockItemDetail>, "data" | "error" | "refetch"> {
  const { data, error, errorUpdateCount, refetch } = useServerData<StockItemDetail>(itemPath(id));
  // The error is cleared while the next attempt runs, and an open form must outlast that.
  const isOutOfReach = !data && errorUpdateCount > 0 && !(error instanceof ApiError && !error.isPassing);
  const page = useMemo(
    () => (isOutOfReach ? knownPage<StockItemPage>("/stock-items", { id }) : undefined),
    [isOutOfReach, id],
  );
  const row = useWithQueued(page, askedAt(page))?.items[0];
  return { data: data ?? (row && { ...row, reservations: [], deletable: false }), error, refetch };
}
