import type { LeadStatus } from "@bqs/domain/clients";
import type { Bit } from "../columns";

export interface ClientsTables {
  clients: {
    id: string;
    businessId: string;
    name: string;
    phone: string;
    address: string;
    notes: string;
    leadStatus: LeadStatus;
    source: string;
    createdBy: string;
    createdAt: string;
    archived: Bit;
    sortName: string;
    search: string;
  };
}
