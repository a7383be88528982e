import type { Day } from "../common";

export const QUOTATION_STATUSES = ["draft", "sent", "confirmed", "rejected"] as const;
export type QuotationStatus = (typeof QUOTATION_STATUSES)[number];
export type QuotationAction = "edit" | "send" | "confirm" | "reject";

/** Where each action leads from each status. A missing entry is refused. */
const NEXT_STATUS: Record<QuotationStatus, Partial<Record<QuotationAction, QuotationStatus>>> = {
  draft: { edit: "draft", send: "sent" },
  sent: { edit: "sent", send: "sent", confirm: "confirmed", reject: "rejected" },
  confirmed: { confirm: "confirmed" },
  rejected: { reject: "rejected" },
};

export function statusAfter(status: QuotationStatus, action: QuotationAction): QuotationStatus | undefined {
  return NEXT_STATUS[status][action];
}

export function isLocked(status: QuotationStatus): boolean {
  return statusAfter(status, "edit") === undefined;
}

export const PENDING_NUMBER = "Q-pending";
export const VALID_FOR_DAYS = 30;

export type ConfirmWarning = "changed" | "expired";

/** What to ask about before confirming. */
export function confirmWarnings(
  { changedSinceShared, validUntil }: { changedSinceShared: boolean; validUntil: Day },
  today: Day,
): ConfirmWarning[] {
  const warnings: ConfirmWarning[] = [];
  if (changedSinceShared) warnings.push("changed");
  if (validUntil < today) warnings.push("expired");
  return warnings;
}
