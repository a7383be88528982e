import type { QuotationStatus } from "@bqs/domain/quotations";
import type { Bit } from "../columns";

export interface QuotationsTables {
  quotations: {
    id: string;
    businessId: string;
    number: string | null;
    clientId: string;
    status: QuotationStatus;
    taxPct: number;
    subtotal: number;
    taxTotal: number;
    total: number;
    validUntil: string;
    version: number;
    sharedVersion: number | null;
    duplicateOf: string | null;
    createdBy: string;
    createdAt: string;
    updatedAt: string;
    sentAt: string | null;
    confirmedAt: string | null;
    withdrawnAt: string | null;
    /** Confirmed, not withdrawn, and without a project. Stored so that Home need not look through them all. */
    unplanned: Bit;
    archived: Bit;
    search: string;
  };
  quotationLines: {
    quotationId: string;
    id: string;
    position: number;
    itemId: string | null;
    description: string;
    widthMm: number | null;
    heightMm: number | null;
    qty: number;
    unitPrice: number;
    discountPct: number;
    lineTotal: number;
  };
}
