import type { Bit } from "../columns";

export interface LeaveTables {
  leaves: {
    id: string;
    businessId: string;
    userId: string;
    from: string;
    to: string;
    type: "sick" | "casual" | "unpaid";
    reason: string;
    status: "pending" | "approved" | "rejected" | "cancelled";
    archived: Bit;
  };
}
