import { monthOf } from "@bqs/domain/common";
import type { Home } from "@bqs/domain/home";
import type { ReadContext } from "../../common/context";
import { attendanceToday, ownAttendanceToday } from "../attendance";
import { unpaidSummary } from "../invoices";
import { pendingLeaveCount } from "../leave";
import { projectSummary } from "../projects";
import { salesOfMonth } from "../reports";
import { stockSummary } from "../stock";
import { taskSummary, todaysTasks } from "../tasks";

export async function readHome(context: ReadContext): Promise<Home> {
  if (context.caller.role === "employee") {
    return {
      role: "employee",
      attendance: await ownAttendanceToday(context),
      todaysTasks: await todaysTasks(context),
    };
  }
  return {
    role: "owner",
    attendance: await attendanceToday(context),
    tasks: await taskSummary(context),
    projects: await projectSummary(context),
    stock: await stockSummary(context),
    unpaid: await unpaidSummary(context),
    sales: await salesOfMonth(context, monthOf(context.today)),
    pendingLeave: await pendingLeaveCount(context),
  };
}
