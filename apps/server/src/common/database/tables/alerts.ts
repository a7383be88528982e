import type { AlertKind } from "@bqs/domain/alerts";
import type { Bit } from "../columns";

export interface AlertsTables {
  alerts: {
    id: string;
    businessId: string;
    userId: string;
    kind: AlertKind;
    refId: string;
    subject: string;
    detail: string;
    at: string;
    read: Bit;
  };
}
