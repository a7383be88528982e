import type { Day } from "../common";

export interface PrintedLine {
  description: string;
  widthMm: number | null;
  heightMm: number | null;
  qty: number;
  unitPrice: number;
  discountPct: number;
  lineTotal: number;
}

/** A quotation or an invoice, with everything that its PDF shows. */
export interface PrintedDocument {
  kind: "quotation" | "invoice";
  number: string;
  business: { name: string; address: string; phone: string; taxNumber: string; currency: string };
  client: { name: string; address: string; phone: string };
  issueDate: Day;
  /** The last valid day of a quotation, or the due date of an invoice. */
  deadline: Day;
  lines: readonly PrintedLine[];
  subtotal: number;
  taxPct: number;
  taxTotal: number;
  total: number;
  /** Adds "Paid" and "Balance due" under the total. */
  paid?: number;
  /** Set beside the number on every page, such as "Void". */
  stamp?: string;
}
