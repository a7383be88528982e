import { z } from "zod";
import { attendanceCounts, ownAttendance } from "../attendance";
import { unpaidInvoices } from "../invoices";
import { projectOverview } from "../projects";
import { monthSales } from "../reports";
import { stockOverview } from "../stock";
import { task, taskSummary } from "../tasks";

const ownerHome = z.object({
  role: z.literal("owner"),
  attendance: attendanceCounts,
  tasks: taskSummary,
  projects: projectOverview,
  stock: stockOverview,
  unpaid: unpaidInvoices,
  sales: monthSales,
  pendingLeave: z.number(),
});
export type OwnerHome = z.output<typeof ownerHome>;

const employeeHome = z.object({
  role: z.literal("employee"),
  attendance: ownAttendance,
  todaysTasks: z.array(task),
});

export const home = z.discriminatedUnion("role", [ownerHome, employeeHome]);
export type Home = z.output<typeof home>;
