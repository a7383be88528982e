import type { Quotation } from "@bqs/domain/quotations";
import { knownRow, useConnection, useServerData } from "@/common/services";

interface StoredQuotation {
  data: Quotation | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** A row of the list is a whole quotation, so one that was never opened can be read offline too. */
export function useQuotation(id: string | undefined): StoredQuotation {
  const { data, error, refetch } = useServerData<Quotation>(id ? `/quotations/${id}` : null);
  const { isOffline } = useConnection();
  const row = isOffline || !data ? knownRow<Quotation>("/quotations", id) : undefined;
  const isRowNewer = row && (data ? row.updatedAt > data.updatedAt : !error || isOffline);
  return { data: isRowNewer ? row : data, error, refetch };
}
