import type { StockItemDetail } from "@bqs/domain/stock";
import type { UseQueryResult } from "@tanstack/react-query";
import { useServerData } from "@/common/services";

export const itemPath = (id: string): string => `/stock-items/${id}`;

export function useItem(id: string): UseQueryResult<StockItemDetail> {
  return useServerData<StockItemDetail>(itemPath(id));
}
