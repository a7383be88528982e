/**
 * Lays entries over the server's data, wherever in it their task, item or day appears. Every patch
 * sets values and adds nothing twice, so it is harmless on data that already includes its entry.
 */
import type { User } from "@bqs/domain/accounts";
import type { OwnAttendance } from "@bqs/domain/attendance";
import { Quantity } from "@bqs/domain/common";
import { isLow, lacking, quantityToBuy, type Material, type StockItemDetail } from "@bqs/domain/stock";
import { DONE, statusAt, type Opening, type Task, type TaskDetail, type TaskUpdate } from "@bqs/domain/tasks";
import { isRowOf, type Entry, type EntryOf, type Levels } from "./entries";

type Author = Pick<User, "id" | "name">;
type Node = Record<string, unknown>;

/** Whether data that was asked for at `askedAt` may lack this entry. */
export function isNewerThan(entry: Entry, askedAt: number, now: number): boolean {
  if (entry.answeredAt === undefined) return !entry.refusal;
  // An answer from the future means that the clock was set back, and would hide every fresh read.
  return askedAt <= entry.answeredAt && entry.answeredAt <= now;
}

function expectedUpdate(task: Task, entry: EntryOf<"taskUpdate">, author: Author): TaskUpdate {
  const { taskId, progress = null, blocked = null, note, measured = [] } = entry.body;
  return {
    id: entry.id,
    taskId,
    taskTitle: task.title,
    projectId: task.projectId,
    userId: author.id,
    userName: author.name,
    at: entry.at,
    receivedAt: entry.at,
    progress,
    previousProgress: task.progress,
    note,
    blocked,
    measured,
    photoUrl: null,
    applied: true,
    unappliedReason: null,
  };
}

function withUpdate(task: Task & Partial<TaskDetail>, entry: EntryOf<"taskUpdate">, author: Author): Node {
  const update = entry.answer ?? expectedUpdate(task, entry, author);
  const isIt = (row: TaskUpdate): boolean => isRowOf(entry, row);
  const history = task.updates && !task.updates.some(isIt) && { updates: [update, ...task.updates] };
  if (!update.applied) return { ...task, ...history };
  const progress = update.progress ?? task.progress;
  const blocked = progress < DONE && (update.blocked ?? task.blocked);
  const blockedNote = update.blocked ? update.note : task.blockedNote;
  return {
    ...task,
    ...history,
    progress,
    status: statusAt(progress),
    overdue: task.overdue && progress < DONE,
    blocked,
    blockedNote: blocked ? blockedNote : "",
  };
}

function withSizes(lines: Opening[], { body, answer }: EntryOf<"taskUpdate">): Opening[] {
  if (answer?.unappliedReason && answer.unappliedReason !== "superseded") return lines;
  return lines.map((line) => {
    const size = body.measured?.find(({ lineId }) => lineId === line.id);
    return size ? { ...line, measured: { widthMm: size.widthMm, heightMm: size.heightMm } } : line;
  });
}

function withDay({ today, open }: OwnAttendance, entry: EntryOf<"attendance">): OwnAttendance {
  const day = entry.answer ?? entry.day;
  return {
    today: today && today.date > day.date ? today : day,
    open: day.checkOut ? (open?.id === day.id ? null : open) : day,
  };
}

function withLevels(item: StockItemDetail, { qty, reserved }: Levels): Node {
  const free = Quantity.minus(qty, reserved);
  const toBuy = quantityToBuy(free, item.reorderLevel);
  return { ...item, qty, reserved, free, toBuy, low: isLow({ ...item, qty }) };
}

function withIssued(materials: Material[], { itemId, issued }: Levels): Material[] {
  return materials.map((material) => {
    if (material.itemId !== itemId || issued === undefined) return material;
    const remaining = lacking(material.planned, issued);
    return { ...material, issued, remaining, short: Math.min(material.short, remaining) };
  });
}

type Patch = (node: Node) => Node;
const ATTENDANCE = Symbol("own attendance, which has no id");

/** Each patch, with the id of the objects that it is for. */
function patchesOf(entry: Entry, author: Author): [string | symbol, Patch][] {
  const where =
    <Shape>(field: keyof Shape & string, patch: (node: Shape) => object): Patch =>
    (node) =>
      field in node ? { ...node, ...patch(node as Shape) } : node;

  if (entry.kind === "attendance")
    return [[ATTENDANCE, where<OwnAttendance>("open", (own) => withDay(own, entry))]];
  if (entry.kind === "taskUpdate") {
    const sizes = where<TaskDetail>("lines", ({ lines }) => ({ lines: withSizes(lines, entry) }));
    return [
      [entry.body.taskId, where<Task>("progress", (task) => withUpdate(task, entry, author))],
      ...(entry.body.measured ? [[entry.projectId, sizes] as [string, Patch]] : []),
    ];
  }
  if (entry.doubtful && !entry.answer) return [];
  const projectId = entry.kind === "stockMove" && entry.body.projectId;
  return entry.levels.flatMap((expected): [string, Patch][] => {
    const levels = { ...expected, qty: entry.answer?.qtyAfter ?? expected.qty };
    const issue = where<{ settled: boolean; materials?: Material[] }>("settled", ({ materials }) =>
      materials ? { materials: withIssued(materials, levels) } : {},
    );
    return [
      [levels.itemId, where<StockItemDetail>("reorderLevel", (item) => withLevels(item, levels))],
      ...(projectId ? [[projectId, issue] as [string, Patch]] : []),
    ];
  });
}

/** What no entry touches keeps its identity, so it is not drawn again. */
export function overlay<Data>(data: Data, entries: readonly Entry[], author: Author): Data {
  if (entries.length === 0) return data;
  const patches = new Map<unknown, Patch[]>();
  for (const [id, patch] of entries.flatMap((entry) => patchesOf(entry, author))) {
    if (!patches.has(id)) patches.set(id, []);
    patches.get(id)?.push(patch);
  }

  function visit(value: unknown): unknown {
    if (typeof value !== "object" || value === null) return value;
    let node = value as Node;
    for (const [field, child] of Object.entries(node)) {
      const patched = visit(child);
      if (patched === child) continue;
      if (node === value) node = Object.assign(Array.isArray(value) ? [] : {}, value) as Node;
      node[field] = patched;
    }
    // Measured sizes belong to the project, so they also go on its other tasks.
    const ids = "today" in node ? [ATTENDANCE] : [node.id, "lines" in node && node.projectId];
    return ids.flatMap((id) => patches.get(id) ?? []).reduce((shown, patch) => patch(shown), node);
  }
  return visit(data) as Data;
}
