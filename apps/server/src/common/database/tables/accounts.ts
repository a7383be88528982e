import type { Role } from "@bqs/domain/common";
import type { Bit } from "../columns";

export interface AccountsTables {
  businesses: {
    id: string;
    name: string;
    currency: string;
    defaultTaxPct: number;
    workStart: string;
    timeZone: string;
    /** JSON. */
    daysOff: string;
    /** JSON. */
    steps: string;
    address: string;
    phone: string;
    taxNumber: string;
    inviteCode: string | null;
    inviteExpiresAt: string | null;
    createdAt: string;
  };
  users: {
    id: string;
    businessId: string;
    name: string;
    email: string;
    passwordHash: string;
    role: Role;
    canSell: Bit;
    active: Bit;
    resetCodeHash: string | null;
    resetExpiresAt: string | null;
    createdAt: string;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: string;
  };
}
