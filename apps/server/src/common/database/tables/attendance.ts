export interface AttendanceTables {
  attendance: {
    businessId: string;
    userId: string;
    date: string;
    checkIn: string | null;
    checkOut: string | null;
    status: "present" | "late" | "absent" | "on_leave";
    editedBy: string | null;
    editReason: string | null;
  };
}
