import { Quantity } from "@bqs/domain/common";
import { coversLine, differsFromQuote, type MeasuredSize, type Opening, type Task } from "@bqs/domain/tasks";
import type { ReadContext, WriteContext } from "../../common/context";
import { notFound } from "../../common/errors";
import { alertOwners } from "../alerts";

export function measuredSizes({ db }: ReadContext, projectId: string): Promise<MeasuredSize[]> {
  return db
    .selectFrom("measuredSizes")
    .select(["lineId", "widthMm", "heightMm"])
    .where("projectId", "=", projectId)
    .execute();
}

/** The project's quotation lines with their measured sizes. Prices are never read. */
export async function openingsOf(context: ReadContext, projectId: string): Promise<Opening[]> {
  const lines = await context.db
    .selectFrom("projects")
    .innerJoin("quotationLines as line", "line.quotationId", "projects.quotationId")
    .select(["line.id", "line.description", "line.qty", "line.widthMm", "line.heightMm"])
    .where("projects.id", "=", projectId)
    .orderBy("line.position")
    .execute();
  const sizes = new Map(
    (await measuredSizes(context, projectId)).map(({ lineId, ...size }) => [lineId, size]),
  );
  return lines.map((line) => ({
    ...line,
    qty: Quantity.fromSteps(line.qty),
    measured: sizes.get(line.id) ?? null,
  }));
}

export async function openingsOfTask(context: ReadContext, task: Task): Promise<Opening[]> {
  return (await openingsOf(context, task.projectId)).filter((line) => coversLine(task, line.id));
}

export function requireLines(lines: readonly Opening[], lineIds: readonly string[]): void {
  const known = new Set(lines.map((line) => line.id));
  if (!lineIds.every((id) => known.has(id))) throw notFound("That line");
}

/** For each line the latest measurement counts, whatever the order in which they arrive. */
export async function recordSizes(
  context: WriteContext,
  task: Task,
  sizes: readonly MeasuredSize[],
  at: string,
): Promise<void> {
  const { projectId, projectTitle } = task;
  const before = await openingsOfTask(context, task);
  requireLines(
    before,
    sizes.map((size) => size.lineId),
  );
  const onePerLine = [...new Map(sizes.map((size) => [size.lineId, size])).values()];
  await context.db
    .insertInto("measuredSizes")
    .values(onePerLine.map((size) => ({ ...size, projectId, at })))
    .onConflict((conflict) =>
      conflict
        .columns(["projectId", "lineId"])
        .doUpdateSet(({ ref }) => ({
          widthMm: ref("excluded.widthMm"),
          heightMm: ref("excluded.heightMm"),
          at,
        }))
        .where("measuredSizes.at", "<=", at),
    )
    .execute();

  const sizeText = (line?: Opening): string => `${line?.measured?.widthMm} × ${line?.measured?.heightMm} mm`;
  const news = (await openingsOfTask(context, task)).filter(
    (line, index) => differsFromQuote(line) && sizeText(line) !== sizeText(before[index]),
  );
  if (news.length === 0) return;
  const detail = news.map((line) => `${line.description}: ${sizeText(line)}`).join(", ");
  await alertOwners(
    context,
    { kind: "size_differs", refId: projectId, subject: projectTitle, detail: detail.slice(0, 500) },
    { except: context.caller.id },
  );
}
