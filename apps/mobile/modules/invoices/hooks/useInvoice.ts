import type { InvoiceDetail } from "@bqs/domain/invoices";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useServerData } from "@/common/services";

/** The invoice that the screen's address names. */
export function useInvoice(): UseQueryResult<InvoiceDetail> {
  return useServerData(`/invoices/${useLocalSearchParams<{ id: string }>().id}`);
}
