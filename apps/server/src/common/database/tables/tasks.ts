import type { TaskStatus, UnappliedReason } from "@bqs/domain/tasks";
import type { Bit } from "../columns";

export interface TasksTables {
  tasks: {
    id: string;
    businessId: string;
    projectId: string;
    assigneeId: string;
    title: string;
    dueDate: string;
    status: TaskStatus;
    progress: number;
    position: number;
    /** JSON; null covers every line. */
    lineIds: string | null;
    blocked: Bit;
    blockedNote: string;
    /** Not done, not archived, and its project not cancelled. `markOpenTasks` keeps it. */
    open: Bit;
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
  /** JPEGs. A replaced photo gets a new id, so that its address never shows anything else. */
  photos: {
    id: string;
    updateId: string;
    thumbnail: Buffer;
    image: Buffer;
  };
  measuredSizes: {
    projectId: string;
    lineId: string;
    widthMm: number;
    heightMm: number;
    at: string;
  };
}
