import type { InvoiceStatus, PaymentMethod } from "@bqs/domain/invoices";
import type { Bit } from "../columns";
import type { QuotationsTables } from "./quotations";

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
    status: InvoiceStatus;
    issueDate: string;
    dueDate: string;
    voidedAt: string | null;
    voidReason: string | null;
    archived: Bit;
    search: string;
  };
  invoiceLines: Omit<QuotationsTables["quotationLines"], "quotationId"> & { invoiceId: string };
  payments: {
    id: string;
    businessId: string;
    invoiceId: string;
    amount: number;
    date: string;
    method: PaymentMethod;
    reversedAt: string | null;
    reverseReason: string | null;
  };
}
