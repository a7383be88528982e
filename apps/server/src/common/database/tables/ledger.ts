import type { Bit } from "../columns";

export interface LedgerTables {
  ledgerEntries: {
    id: string;
    businessId: string;
    kind: "income" | "expense";
    amount: number;
    category: string;
    date: string;
    refId: string | null;
    invoiceId: string | null;
    note: string;
    search: string;
    archived: Bit;
  };
}
