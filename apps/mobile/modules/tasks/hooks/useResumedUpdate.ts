import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { keepWhileAway, takeInterrupted } from "@/common/platform/interruptedWork";
import { interruptedPhoto, type Photo } from "@/common/platform/pickPhoto";
import { useUser } from "@/common/services";

export interface UnsavedUpdate {
  taskId: string;
  moved?: number;
  note: string;
  photo: Photo | null;
}

const nameFor = (userId: string): string => `${userId}.taskUpdate`;

/** From the app's start until its task's page has opened. */
const useResumed = create<{ update?: UnsavedUpdate }>(() => ({}));

/** For the task's page. An empty update is kept too, since it tells which task a photo is being taken for. */
export function useKeptUpdate(
  { taskId, moved, note, photo }: UnsavedUpdate,
  onResume: (update: UnsavedUpdate) => void,
): void {
  const { id } = useUser();
  const isOnTop = useIsFocused();
  useEffect(
    () => (isOnTop ? keepWhileAway(nameFor(id), { taskId, moved, note, photo }) : undefined),
    [id, isOnTop, taskId, moved, note, photo],
  );

  const { update } = useResumed();
  useEffect(() => {
    if (update?.taskId !== taskId) return;
    useResumed.setState({ update: undefined });
    onResume(update);
  }, [update, taskId, onResume]);
}

async function resume(userId: string): Promise<void> {
  useResumed.setState({ update: undefined });
  const kept = await takeInterrupted<UnsavedUpdate>(nameFor(userId));
  if (!kept) return;
  const photo = (await interruptedPhoto().catch(() => undefined)) ?? kept.photo;
  if (!photo && !kept.note && kept.moved === undefined) return;
  useResumed.setState({ update: { ...kept, photo } });
  router.navigate(`/tasks/${kept.taskId}`);
}

/** For the shell: reopens the update that was being written when the phone ended the app. */
export function useResumedUpdate(): void {
  const { id } = useUser();
  useEffect(() => void resume(id).catch(console.warn), [id]);
}
