/** What the queue stores. Phones hold entries across updates, so a change here needs a new format. */
import type { AttendanceAction, AttendanceDay } from "@bqs/domain/attendance";
import type { DeliveryInput, NewStockMove, StockMove } from "@bqs/domain/stock";
import type { NewTaskUpdate, TaskUpdate } from "@bqs/domain/tasks";

export const QUEUE_FORMAT = 1;

/**
 * An item's figures once a movement is made. They are totals, not differences, because data that
 * arrives while a reply is lost may or may not include the movement.
 */
export interface Levels {
  itemId: string;
  name: string;
  unit: string;
  qtyBefore: number;
  qty: number;
  reserved: number;
  /** To the movement's project, where the screen knew it. */
  issued?: number;
}

export type Action = (
  | { kind: "attendance"; body: AttendanceAction; day: AttendanceDay; answer?: AttendanceDay }
  | { kind: "taskUpdate"; body: NewTaskUpdate; taskTitle: string; projectId: string; answer?: TaskUpdate }
  | { kind: "stockMove"; body: NewStockMove; levels: [Levels]; answer?: StockMove }
  | { kind: "delivery"; body: DeliveryInput; levels: Levels[]; answer?: undefined }
) & {
  /** Its `levels` are not shown: the phone expects a refusal, or they are from before one. */
  doubtful?: boolean;
};

export interface Refusal {
  status: number;
  code: string;
  error: string;
  fields?: Record<string, string>;
}

export type Entry = Action & {
  id: string;
  order: number;
  /** The Idempotency-Key. */
  key: string;
  /** The phone's time of the action. */
  at: string;
  /** The file name of a photo that is not uploaded yet. */
  photo?: string;
  refusal?: Refusal;
  /** By the phone's clock. An entry is kept past this moment, to be laid over data that is older. */
  answeredAt?: number;
};

export type EntryOf<Kind extends Action["kind"]> = Extract<Entry, { kind: Kind }>;

export const isAnswered = (entry: Entry): boolean => entry.answeredAt !== undefined;

/** The entry or its photo has not been taken by the server. */
export const isUnsent = (entry: Entry): boolean => !isAnswered(entry) || entry.photo !== undefined;

export const isWaiting = (entry: Entry): boolean => isUnsent(entry) && !entry.refusal;

/** A task update that the server kept without applying it. */
const isUnapplied = (entry: Entry): boolean => entry.kind === "taskUpdate" && entry.answer?.applied === false;

/** It stays under "Waiting to send" until it is sent, or its user has dealt with it. */
export const isListed = (entry: Entry): boolean => isUnsent(entry) || isUnapplied(entry);

export const OWN_ATTENDANCE = "attendance";

/** `subject` is a task's id, an item's id or `OWN_ATTENDANCE`. */
export function isAbout(entry: Entry, subject: string): boolean {
  if (entry.kind === "attendance") return subject === OWN_ATTENDANCE;
  if (entry.kind === "taskUpdate") return subject === entry.body.taskId;
  return entry.levels.some(({ itemId }) => itemId === subject);
}

export interface QueueRequest {
  method: "POST" | "PUT";
  path: string;
  key: string;
  body?: object;
  /** The file to send as the part `photo`. */
  photo?: string;
}

const PATHS = {
  attendance: "/attendance",
  taskUpdate: "/task-updates",
  stockMove: "/stock-moves",
  delivery: "/stock-moves/delivery",
};

/** An answered entry has only its photo left to send. */
export function requestFor(entry: Entry): QueueRequest {
  const { kind, key, body, at, answer, photo } = entry;
  return isAnswered(entry)
    ? { method: "PUT", path: `${PATHS[kind]}/${answer?.id}/photo`, key: `${key}.photo`, photo }
    : { method: "POST", path: PATHS[kind], key, body: { ...body, at } };
}

/** Whether a row of history is this entry's. While its reply is lost, only the time tells. */
export const isRowOf = (entry: Entry, row: { id: string; at: string }): boolean =>
  row.id === (entry.answer?.id ?? entry.id) || row.at === entry.at;
