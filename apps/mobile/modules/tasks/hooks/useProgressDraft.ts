import { DONE, progressBeforeDone, type TaskDetail } from "@bqs/domain/tasks";
import { useState } from "react";
import { useLeaveGuard } from "@/common/forms";
import { useWrite } from "@/common/services";
import { useReport, type Report } from "./useReport";

export interface ProgressDraft {
  progress: number;
  note: string;
  unsaved: boolean;
  busy: boolean;
  setProgress(progress: number): void;
  setNote(note: string): void;
  save(): void;
  markDone(): void;
  undoDone(): void;
}

/** The slider follows the server until it is moved, so a refresh never overwrites what is not yet saved. */
export function useProgressDraft(task: TaskDetail): ProgressDraft {
  const report = useReport(task.id);
  const [moved, setMoved] = useState<number>();
  const [note, setNote] = useState("");
  const progress = moved ?? task.progress;
  const unsaved = progress !== task.progress || note.trim() !== "";
  useLeaveGuard(unsaved);
  const { mutate, isPending } = useWrite(async (sent: Report) => {
    await report(sent);
    // What was changed while the update was on its way stays.
    setMoved((latest) => (latest === moved ? undefined : latest));
    setNote((latest) => (latest === sent.note ? "" : latest));
  });
  return {
    progress,
    note,
    unsaved,
    busy: isPending,
    setProgress: setMoved,
    setNote,
    save: () => mutate({ note, progress: progress === task.progress ? undefined : progress }),
    markDone: () => mutate({ note, progress: DONE }),
    undoDone: () => mutate({ note, progress: progressBeforeDone(task.updates) }),
  };
}
