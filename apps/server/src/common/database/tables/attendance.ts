import type { AttendanceStatus } from "@bqs/domain/attendance";
import type { Bit } from "../columns";

export interface AttendanceTables {
  attendance: {
    businessId: string;
    userId: string;
    date: string;
    checkIn: string | null;
    checkOut: string | null;
    status: AttendanceStatus;
    /** Leave was approved over this record. Kept beside `status`, so that cancelling it loses nothing. */
    underLeave: Bit;
    receivedAt: string | null;
    recordedOffline: Bit;
    editedBy: string | null;
    editReason: string | null;
  };
  /** Days on which someone was deactivated or an owner, and so was not expected at work. */
  offDutySpans: {
    id: string;
    userId: string;
    from: string;
    to: string | null;
  };
}
