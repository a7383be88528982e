import type { Leave, LeaveStatus } from "@bqs/domain/leave";
import type { Bit } from "../columns";

export interface LeaveTables {
  leaves: {
    id: string;
    businessId: string;
    userId: string;
    from: string;
    to: string;
    type: Leave["type"];
    reason: string;
    status: LeaveStatus;
    archived: Bit;
  };
}
