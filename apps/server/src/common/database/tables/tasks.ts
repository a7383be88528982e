import type { UnappliedReason } from "@bqs/domain/tasks";
import type { Bit } from "../columns";

export interface TasksTables {
  tasks: {
    id: string;
    businessId: string;
    projectId: string;
    assigneeId: string;
    title: string;
    dueDate: string;
    status: "todo" | "in_progress" | "done";
    progress: number;
    position: number;
    /** JSON; null covers every line. */
    lineIds: string | null;
    blocked: Bit;
    blockedNote: string;
    archived: Bit;
    createdAt: string;
    search: string;
  };
  /** Those who once had a task may still report on it. */
  formerAssignees: {
    taskId: string;
    userId: string;
  };
  taskUpdates: {
    id: string;
    taskId: string;
    projectId: string;
    userId: string;
    progress: number | null;
    note: string;
    previousProgress: number;
    blocked: Bit | null;
    /** JSON. */
    measured: string;
    applied: Bit;
    unappliedReason: UnappliedReason | null;
    at: string;
    receivedAt: string;
  };
  measuredSizes: {
    projectId: string;
    lineId: string;
    widthMm: number;
    heightMm: number;
    at: string;
  };
}
