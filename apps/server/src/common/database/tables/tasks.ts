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
    archived: Bit;
    createdAt: string;
  };
  taskUpdates: {
    id: string;
    taskId: string;
    projectId: string;
    userId: string;
    progress: number | null;
    note: string;
    applied: Bit;
    at: string;
    receivedAt: string;
  };
}
