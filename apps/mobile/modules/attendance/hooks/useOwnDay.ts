import {
  arrivalStatus,
  attendanceId,
  type AttendanceAction,
  type AttendanceDay,
  type OwnAttendance,
} from "@bqs/domain/attendance";
import { DAY_MS } from "@bqs/domain/common";
import { useBusiness, useFormats, useUser } from "@/common/services";
import { enqueue, useQueuedTap } from "@/common/services/queue";

interface OwnDay extends OwnAttendance {
  record(action: AttendanceAction["action"]): void;
  resting: boolean;
}

/** With no signal the data may be days old, and yesterday's check-in must not stand for today's. */
export function useOwnDay(known: OwnAttendance): OwnDay {
  const user = useUser();
  const business = useBusiness();
  const formats = useFormats();
  const today = known.today && known.today.date >= formats.today() ? known.today : null;
  const open = known.open && !hasLapsed(known.open) ? known.open : null;

  function checkedIn(at: string): AttendanceDay {
    const date = formats.today();
    return {
      id: attendanceId(user.id, date),
      userId: user.id,
      userName: user.name,
      date,
      checkIn: at,
      checkOut: null,
      status: today?.editedBy ? today.status : arrivalStatus(at, business),
      receivedAt: null,
      recordedOffline: false,
      editedBy: null,
      editedByName: null,
      editReason: null,
    };
  }

  const { tap, resting } = useQueuedTap((action: AttendanceAction["action"]) => {
    const at = new Date().toISOString();
    const day = action === "check_out" && open ? { ...open, checkOut: at } : checkedIn(at);
    return enqueue({ kind: "attendance", body: { action }, day });
  });
  return { today, open, record: tap, resting };
}

const hasLapsed = ({ checkIn }: AttendanceDay): boolean => Date.now() - Date.parse(checkIn ?? "") > DAY_MS;
