import { z } from "zod";
import { field, LIMITS } from "../common";

export const material = z.object({
  itemId: z.string(),
  name: z.string(),
  unit: z.string(),
  planned: z.number(),
  issued: z.number(),
  remaining: z.number(),
  short: z.number(),
});
export type Material = z.output<typeof material>;

export const plannedMaterial = z.object({ itemId: field.id("Item"), planned: field.quantity("Planned") });
export type PlannedMaterial = z.output<typeof plannedMaterial>;

export const materialsInput = z.object({
  materials: field
    .list("Materials", plannedMaterial, LIMITS.lines)
    .refine(
      (materials) => new Set(materials.map(({ itemId }) => itemId)).size === materials.length,
      "Materials can name each item only once.",
    ),
});

export const itemQuantity = z.object({ itemId: field.id("Item"), qty: field.quantity("Quantity") });
export type ItemQuantity = z.output<typeof itemQuantity>;

/** An empty list dismisses the offer. */
export const settleInput = z.object({ moves: field.list("Movements", itemQuantity, LIMITS.lines) });

export const deliveryInput = settleInput.extend({
  reason: field.text("Reason").optional(),
  at: field.instant("Time").optional(),
});
export type DeliveryInput = z.output<typeof deliveryInput>;
