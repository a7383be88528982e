import type { Bit } from "../columns";

export interface InvoicesTables {
  invoices: {
    id: string;
    businessId: string;
    number: string;
    clientId: string;
    quotationId: string | null;
    taxPct: number;
    subtotal: number;
    taxTotal: number;
    total: number;
    paid: number;
    status: "unpaid" | "partly_paid" | "paid" | "void";
    issueDate: string;
    dueDate: string;
    archived: Bit;
  };
}
