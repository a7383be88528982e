/** A project's materials. Callers have checked that the project is this business's. */
import { Quantity } from "@bqs/domain/common";
import {
  lacking,
  sumByItem,
  type ItemQuantity,
  type Material,
  type PlannedMaterial,
} from "@bqs/domain/stock";
import { sql } from "kysely";
import type { ReadContext, WriteContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import { notFound } from "../../common/errors";
import { materialsChanged } from "./issuing";
import { itemsAmong } from "./itemQueries";
import { recordBatch } from "./moves";
import { LEVELS, reservationsOn } from "./reservations";

type Lines = readonly { itemId?: string | null; qty: number }[];

const materialRows = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom("projectMaterials")
    .innerJoin("stockItems", "stockItems.id", "projectMaterials.itemId")
    .select(["itemId", "name", "unit", "planned", "issued", LEVELS.short.as("itemIsShort")])
    .where("projectId", "=", projectId)
    .where((row) => row.or([row("planned", ">", 0), row("issued", ">", 0)]))
    .orderBy("sortName"),
);

export async function materialsOf(context: ReadContext, projectId: string): Promise<Material[]> {
  const materials: Material[] = [];
  for (const { itemId, name, unit, itemIsShort, ...steps } of await materialRows(context.db, { projectId })) {
    const planned = Quantity.fromSteps(steps.planned);
    const issued = Quantity.fromSteps(steps.issued);
    const reservations = itemIsShort ? await reservationsOn(context, itemId) : [];
    const short = reservations.find((held) => held.projectId === projectId)?.short ?? 0;
    materials.push({ itemId, name, unit, planned, issued, remaining: lacking(planned, issued), short });
  }
  return materials;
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
  const materials = [...plan].map(([itemId, qty]) => ({ itemId, planned: Math.max(0, qty) }));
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
  await materialsChanged(context, projectId);
}

const clearPlan = precompiled((db, { projectId }: { projectId: string }) =>
  db.updateTable("projectMaterials").set({ planned: 0 }).where("projectId", "=", projectId),
);

/** Stores nothing for a quoted item that has been deleted since. */
const storePlanned = precompiled(
  (db, { projectId, itemId, planned }: PlannedMaterial & { projectId: string }) =>
    db
      .insertInto("projectMaterials")
      .columns(["projectId", "itemId", "planned", "issued", "remaining"])
      .expression(sql`select ${projectId}, id, ${planned}, 0, 0 from "stockItems" where id = ${itemId}`)
      .onConflict((clash) => clash.columns(["projectId", "itemId"]).doUpdateSet({ planned })),
);

/** Replaces the whole plan. What has been issued stays. */
async function storePlan(
  context: WriteContext,
  projectId: string,
  materials: readonly PlannedMaterial[],
): Promise<void> {
  await clearPlan(context.db, { projectId });
  for (const { itemId, planned } of materials) {
    await storePlanned(context.db, { projectId, itemId, planned: Quantity.toSteps(planned) });
  }
  await materialsChanged(context, projectId);
}
