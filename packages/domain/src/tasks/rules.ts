import type { Day } from "../common";
import type { Opening, Task, TaskStatus, TaskUpdate } from "./schemas";

export const DONE = 100;
export const PROGRESS_STEP = 10;
/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 2048;

export function statusAt(progress: number): TaskStatus {
  if (progress === DONE) return "done";
  return progress === 0 ? "todo" : "in_progress";
}

/** Rounded down, so that a project reads 100 only when every task is done. */
export function meanProgress(progresses: readonly number[]): number {
  if (progresses.length === 0) return 0;
  return Math.floor(progresses.reduce((sum, progress) => sum + progress, 0) / progresses.length);
}

type Step = Pick<Task, "position" | "lineIds">;

export function coversLine({ lineIds }: Pick<Task, "lineIds">, lineId: string): boolean {
  return lineIds === null || lineIds.includes(lineId);
}

/** Whether one of the project's open steps comes earlier and shares a line with this one. */
export function waitsOn(step: Step, openSteps: readonly Step[]): boolean {
  return openSteps.some(
    (other) => other.position < step.position && (step.lineIds?.some((id) => coversLine(other, id)) ?? true),
  );
}

export type TaskGroup = "overdue" | "today" | "upcoming" | "done";

export function groupOf({ status, dueDate }: Pick<Task, "status" | "dueDate">, today: Day): TaskGroup {
  if (status === "done") return "done";
  if (dueDate === today) return "today";
  return dueDate < today ? "overdue" : "upcoming";
}

/** A side that was never quoted cannot differ. */
export function differsFromQuote({ widthMm, heightMm, measured }: Opening): boolean {
  if (!measured) return false;
  const differs = (quoted: number | null, real: number): boolean => quoted !== null && quoted !== real;
  return differs(widthMm, measured.widthMm) || differs(heightMm, measured.heightMm);
}

export type QuotedOpening = Omit<Opening, "measured">;

export const sizeText = ({ widthMm, heightMm }: Pick<Opening, "widthMm" | "heightMm">): string =>
  `${widthMm ?? "?"} × ${heightMm ?? "?"}`;

/** An order often has several lines of one description. Those are told apart by size, or else by place. */
export function openingName(line: QuotedOpening, lines: readonly QuotedOpening[]): string {
  const alike = lines.filter(({ description }) => description === line.description);
  if (alike.length < 2) return line.description;
  const sizeTells = alike.filter((other) => sizeText(other) === sizeText(line)).length === 1;
  return `${line.description} (${sizeTells ? sizeText(line) : alike.findIndex(({ id }) => id === line.id) + 1})`;
}

/** Where undoing Mark Done puts a task, given its updates from newest to oldest. */
export function progressBeforeDone(
  updates: readonly Pick<TaskUpdate, "applied" | "progress" | "previousProgress">[],
): number {
  const finishing = updates.find(
    ({ applied, progress, previousProgress }) => applied && progress === DONE && previousProgress < DONE,
  );
  return finishing?.previousProgress ?? 0;
}
