import { DONE, progressBeforeDone, type TaskDetail } from "@bqs/domain/tasks";
import { useState } from "react";
import { useLeaveGuard } from "@/common/forms";
import type { Photo } from "@/common/platform/pickPhoto";
import { useQueuedTap } from "@/common/services/queue";
import { useReport } from "./useReport";
import { useKeptUpdate } from "./useResumedUpdate";

export interface ProgressDraft {
  progress: number;
  note: string;
  photo: Photo | null;
  unsaved: boolean;
  busy: boolean;
  setProgress(progress: number): void;
  setNote(note: string): void;
  setPhoto(photo: Photo | null): void;
  save(): void;
  markDone(): void;
  undoDone(): void;
}

/** The slider follows the server until it is moved, so a refresh never overwrites what is not yet saved. */
export function useProgressDraft(task: TaskDetail): ProgressDraft {
  const report = useReport(task);
  const [moved, setMoved] = useState<number>();
  const [note, setNote] = useState("");
  const [photo, setPhoto] = useState<Photo | null>(null);
  useKeptUpdate({ taskId: task.id, moved, note, photo }, (resumed) => {
    setMoved(resumed.moved);
    setNote(resumed.note);
    setPhoto(resumed.photo);
  });
  const progress = moved ?? task.progress;
  const unsaved = progress !== task.progress || note.trim() !== "" || photo !== null;
  useLeaveGuard(unsaved);
  const { tap, resting } = useQueuedTap(async (reached: number | undefined) => {
    await report({ note, progress: reached }, photo?.uri);
    // What was changed while the update was being stored stays.
    setMoved((latest) => (latest === moved ? undefined : latest));
    setNote((latest) => (latest === note ? "" : latest));
    setPhoto((latest) => (latest === photo ? null : latest));
  });
  return {
    progress,
    note,
    photo,
    unsaved,
    busy: resting,
    setProgress: setMoved,
    setNote,
    setPhoto,
    save: () => tap(progress === task.progress ? undefined : progress),
    markDone: () => tap(DONE),
    undoDone: () => tap(progressBeforeDone(task.updates)),
  };
}
