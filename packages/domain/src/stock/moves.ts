import { z } from "zod";
import { field, listQuery, pageOf } from "../common";

export const MOVE_TYPES = ["in", "out", "adjust"] as const;
export type MoveType = (typeof MOVE_TYPES)[number];

export const newStockMove = z
  .object({
    itemId: field.id("Item"),
    type: field.oneOf("Type", MOVE_TYPES),
    qty: field.quantity("Quantity"),
    reason: field.note("Reason").optional(),
    /** On a count: the project that took what is missing. */
    projectId: field.id("Project").nullish(),
    seenQty: field.quantity("Quantity seen").optional(),
    at: field.instant("Time").optional(),
  })
  .refine(({ type, qty }) => type === "adjust" || qty !== 0, {
    path: ["qty"],
    error: "Quantity must be more than 0.",
  });
export type NewStockMove = z.output<typeof newStockMove>;

export const stockMoveChanges = z.object({
  archived: field.fixed("A movement cannot be archived. Mend a mistake with another movement."),
  reason: field.note("Reason"),
});

export const stockMove = z.object({
  id: z.string(),
  itemId: z.string(),
  type: z.enum(MOVE_TYPES),
  /** On a count, the counted quantity. */
  qty: z.number(),
  /** The signed change to on hand. */
  difference: z.number(),
  qtyAfter: z.number(),
  reason: z.string(),
  projectId: z.string().nullable(),
  projectTitle: z.string().nullable(),
  userId: z.string(),
  userName: z.string(),
  opening: z.boolean(),
  at: z.string(),
  receivedAt: z.string(),
});
export type StockMove = z.output<typeof stockMove>;

export const stockMovePage = pageOf(stockMove);

export const stockMoveQuery = listQuery.extend({
  itemId: field.id("Item").optional(),
  projectId: field.id("Project").optional(),
});
export type StockMoveQuery = z.output<typeof stockMoveQuery>;
