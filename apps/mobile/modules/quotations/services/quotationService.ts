import { dayIn } from "@bqs/domain/common";
import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import type { Business } from "@bqs/domain/settings";
import { api } from "@/common/services";
import { shareDocument } from "./shareDocument";

type Step = "send" | "confirm" | "reject" | "withdraw" | "duplicate";

export const quotationService = {
  take: ({ id }: Pick<Quotation, "id">, step: Step): Promise<Quotation> =>
    api.post(`/quotations/${id}/${step}`),
  setArchived: ({ id }: Quotation, archived: boolean): Promise<Quotation> =>
    api.patch(`/quotations/${id}`, { archived }),
  remove: ({ id }: Quotation): Promise<void> => api.delete(`/quotations/${id}`),
  markClientLost: ({ clientId }: Quotation): Promise<void> =>
    api.patch(`/clients/${clientId}`, { leadStatus: "lost" }),
};

export function shareQuotation(quotation: Quotation, business: Business, stamp?: string): Promise<void> {
  return shareDocument({
    ...quotation,
    kind: "quotation",
    number: quotation.number ?? PENDING_NUMBER,
    business,
    issueDate: dayIn(quotation.sentAt ?? quotation.createdAt, business.timeZone),
    deadline: quotation.validUntil,
    stamp,
  });
}
