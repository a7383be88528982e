/** A project's materials. Callers have checked that the project is this business's. */
import { Quantity } from "@bqs/domain/common";
import {
  lacking,
  sumByItem,
  type ItemQuantity,
  type Material,
  type PlannedMaterial,
} from "@bqs/domain/stock";
import type { ReadContext, WriteContext } from "../../common/context";
import { notFound } from "../../common/errors";
import { announceMaterials } from "./issuing";
import { itemsAmong } from "./itemQueries";
import { recordBatch } from "./moves";
import { reservationsOn } from "./reservations";

type Lines = readonly { itemId?: string | null; qty: number }[];

export async function materialsOf(context: ReadContext, projectId: string): Promise<Material[]> {
  const rows = await context.db
    .selectFrom("projectMaterials")
    .innerJoin("stockItems", "stockItems.id", "projectMaterials.itemId")
    .select(["itemId", "name", "unit", "planned", "issued"])
    .where("projectId", "=", projectId)
    .where((row) => row.or([row("planned", ">", 0), row("issued", ">", 0)]))
    .orderBy("sortName")
    .execute();
  const reservations = await reservationsOn(
    context,
    rows.map(({ itemId }) => itemId),
  );
  const shortOf = new Map(
    reservations.filter((held) => held.projectId === projectId).map(({ itemId, short }) => [itemId, short]),
  );
  return rows.map((row) => {
    const planned = Quantity.fromSteps(row.planned);
    const issued = Quantity.fromSteps(row.issued);
    return {
      ...row,
      planned,
      issued,
      remaining: lacking(planned, issued),
      short: shortOf.get(row.itemId) ?? 0,
    };
  });
}

/** For a plan not yet made, which gets only what no project has reserved. */
export async function previewMaterials(context: ReadContext, lines: Lines): Promise<Material[]> {
  const wanted = sumByItem(lines);
  const items = await itemsAmong(context, [...wanted.keys()]);
  return items.map(({ id, name, unit, free }) => {
    const planned = wanted.get(id) ?? 0;
    const short = lacking(planned, Math.max(0, free));
    return { itemId: id, name, unit, planned, issued: 0, remaining: planned, short };
  });
}

export function planMaterials(context: WriteContext, projectId: string, lines: Lines): Promise<void> {
  return followChangedOrder(context, projectId, [], lines);
}

/** Moves the plan by the difference between the orders, so the owner's own additions stay. */
export async function followChangedOrder(
  context: WriteContext,
  projectId: string,
  oldLines: Lines,
  newLines: Lines,
): Promise<void> {
  const current = await materialsOf(context, projectId);
  const plan = sumByItem([
    ...current.map(({ itemId, planned }) => ({ itemId, qty: planned })),
    ...oldLines.map(({ itemId, qty }) => ({ itemId, qty: -qty })),
    ...newLines,
  ]);
  // A quoted item may have been deleted since.
  const items = await itemsAmong(context, [...plan.keys()]);
  const materials = items.map(({ id }) => ({ itemId: id, planned: Math.max(0, plan.get(id) ?? 0) }));
  await storePlan(context, projectId, materials);
}

export async function setMaterials(
  context: WriteContext,
  projectId: string,
  materials: readonly PlannedMaterial[],
): Promise<void> {
  const ids = materials.map(({ itemId }) => itemId);
  if ((await itemsAmong(context, ids)).length < ids.length) throw notFound("That stock item");
  await storePlan(context, projectId, materials);
}

/** Records the outs and sets planned to issued. The caller marks the project settled. */
export async function settleMaterials(
  context: WriteContext,
  projectId: string,
  moves: readonly ItemQuantity[],
): Promise<void> {
  await recordBatch(context, moves, { type: "out", reason: "Used on the project", projectId });
  await context.db
    .updateTable("projectMaterials")
    .set((row) => ({ planned: row.ref("issued") }))
    .where("projectId", "=", projectId)
    .execute();
  await announceMaterials(context, projectId);
}

/** Replaces the whole plan. What has been issued stays. */
async function storePlan(
  context: WriteContext,
  projectId: string,
  materials: readonly PlannedMaterial[],
): Promise<void> {
  const { db } = context;
  await db.updateTable("projectMaterials").set({ planned: 0 }).where("projectId", "=", projectId).execute();
  if (materials.length > 0) {
    await db
      .insertInto("projectMaterials")
      .values(
        materials.map(({ itemId, planned }) => ({
          projectId,
          itemId,
          planned: Quantity.toSteps(planned),
          issued: 0,
        })),
      )
      .onConflict((clash) =>
        clash
          .columns(["projectId", "itemId"])
          .doUpdateSet((row) => ({ planned: row.ref("excluded.planned") })),
      )
      .execute();
  }
  await announceMaterials(context, projectId);
}
