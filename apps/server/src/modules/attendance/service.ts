import {
  arrivalStatus,
  isTooOld,
  OLDEST_CHECK_IN_DAYS,
  wasOffline,
  type AttendanceAction,
  type AttendanceCorrection,
  type AttendanceDay,
} from "@bqs/domain/attendance";
import { actionTime, dayIn, timeIn } from "@bqs/domain/common";
import type { WriteContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import type { Row } from "../../common/database/types";
import { conflict, invalid } from "../../common/errors";
import { readSettings } from "../settings";
import { findDay, findRecord, getDay, locateDay, NO_RECORD } from "./queries";
import { latestShift } from "./today";

const OUT_BEFORE_IN = "Check-out must come after check-in.";

async function store(
  context: WriteContext,
  record: Omit<Row<"attendance">, "businessId">,
): Promise<AttendanceDay> {
  await context.db
    .insertInto("attendance")
    .values({ ...record, businessId: context.caller.businessId })
    .onConflict((taken) => taken.columns(["userId", "date"]).doUpdateSet(record))
    .execute();
  context.changed("attendance", record.userId);
  return getDay(context, record.userId, record.date);
}

export function recordAction(
  context: WriteContext,
  { action, at }: AttendanceAction,
): Promise<AttendanceDay> {
  const time = actionTime(at, context.now);
  return action === "check_in" ? checkIn(context, time) : checkOut(context, time);
}

async function checkIn(context: WriteContext, at: string): Promise<AttendanceDay> {
  const { caller, now } = context;
  if (isTooOld(at, now)) {
    throw invalid("at", `Time is over ${OLDEST_CHECK_IN_DAYS} days ago. Ask the owner to correct that day.`);
  }
  const date = dayIn(at, caller.timeZone);
  const record = await findRecord(context, caller.id, date);
  if (record?.checkIn) {
    throw conflict(
      "already_checked_in",
      `You already checked in that day, at ${timeIn(record.checkIn, caller.timeZone)}.`,
    );
  }
  // A record without a check-in is an owner's correction, and its status stands.
  const corrected = record && !record.underLeave ? record.status : undefined;
  return store(context, {
    ...(record ?? NO_RECORD),
    userId: caller.id,
    date,
    checkIn: at,
    status: corrected ?? arrivalStatus(at, await readSettings(context)),
    underLeave: 0,
    receivedAt: now,
    recordedOffline: toBit(wasOffline(at, now)),
  });
}

async function checkOut(context: WriteContext, at: string): Promise<AttendanceDay> {
  const shift = await latestShift(context, at);
  if (!shift || shift.checkIn === at) throw conflict("not_checked_in", OUT_BEFORE_IN);
  if (shift.checkOut) {
    throw conflict(
      "already_checked_out",
      `You already checked out, at ${timeIn(shift.checkOut, context.caller.timeZone)}.`,
    );
  }
  return store(context, { ...shift, checkOut: at });
}

export async function correctDay(
  context: WriteContext,
  id: string,
  correction: AttendanceCorrection,
): Promise<AttendanceDay> {
  const { caller } = context;
  const { userId, date } = await locateDay(context, id);
  const before = await findRecord(context, userId, date);
  const record = { ...(before ?? NO_RECORD), ...correction, userId, date, editedBy: caller.id };
  if (correction.checkIn && dayIn(correction.checkIn, caller.timeZone) !== date) {
    throw invalid("checkIn", `Check-in must be on ${date}.`);
  }
  if (record.checkOut && !(record.checkIn && record.checkIn < record.checkOut)) {
    throw conflict("out_before_in", OUT_BEFORE_IN, "checkOut");
  }
  const decided =
    correction.status ??
    (correction.checkIn && arrivalStatus(correction.checkIn, await readSettings(context)));
  if (decided) return store(context, { ...record, status: decided, underLeave: 0 });

  const status = before?.status ?? (await findDay(context, userId, date))?.status;
  if (!status) throw conflict("no_status", "Status is required: this day has none yet.", "status");
  return store(context, { ...record, status });
}
