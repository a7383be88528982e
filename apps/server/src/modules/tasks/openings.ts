import { isDeepStrictEqual } from "node:util";
import { Quantity } from "@bqs/domain/common";
import {
  coversLine,
  differsFromQuote,
  sizeText,
  type MeasuredSize,
  type Opening,
  type Task,
} from "@bqs/domain/tasks";
import type { ReadContext, WriteContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import { notFound } from "../../common/errors";
import { alertOwners } from "../alerts";

/** Every version of an order has the same line ids, and is withdrawn when the next one replaces it. */
const sizesOf = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom("measuredSizes as size")
    .select(["lineId", "size.widthMm", "size.heightMm"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("projects")
          .innerJoin("quotationLines as line", "line.quotationId", "projects.quotationId")
          .innerJoin("quotations as earlier", "earlier.clientId", "projects.clientId")
          .innerJoin("quotationLines as old", "old.quotationId", "earlier.id")
          .select("old.id")
          .where("projects.id", "=", projectId)
          .whereRef("earlier.withdrawnAt", ">", "size.at")
          .whereRef("line.id", "=", "size.lineId")
          .whereRef("old.id", "=", "size.lineId")
          .where(({ eb, ref }) =>
            eb.or([
              eb("old.widthMm", "is distinct from", ref("line.widthMm")),
              eb("old.heightMm", "is distinct from", ref("line.heightMm")),
            ]),
          ),
      ).as("resizedSince"),
    )
    .where("projectId", "=", projectId),
);

const linesOf = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom("projects")
    .innerJoin("quotationLines as line", "line.quotationId", "projects.quotationId")
    .select(["line.id", "line.description", "line.qty", "line.widthMm", "line.heightMm"])
    .where("projects.id", "=", projectId)
    .orderBy("line.position"),
);

/** The project's quotation lines with their measured sizes. Prices are never read. */
export async function openingsOf({ db }: ReadContext, projectId: string): Promise<Opening[]> {
  const lines = await linesOf(db, { projectId });
  const sizes = new Map((await sizesOf(db, { projectId })).map((size) => [size.lineId, size]));
  return lines.map((line) => {
    const size = sizes.get(line.id);
    const measured = size ? { widthMm: size.widthMm, heightMm: size.heightMm } : null;
    const opening = { ...line, qty: Quantity.fromSteps(line.qty), measured };
    const isOutdated = measured && size?.resizedSince && differsFromQuote(opening);
    return isOutdated ? { ...opening, measured: { ...measured, outdated: true } } : opening;
  });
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

  const news = (await openingsOfTask(context, task)).filter(
    (line, index) => differsFromQuote(line) && !isDeepStrictEqual(line.measured, before[index]?.measured),
  );
  if (news.length === 0) return;
  const detail = news
    .map((line) => `${line.description}: ${sizeText(line.measured ?? line)} mm, quoted ${sizeText(line)}`)
    .join("; ");
  await alertOwners(
    context,
    { kind: "size_differs", refId: projectId, subject: projectTitle, detail },
    { except: context.caller.id },
  );
}
