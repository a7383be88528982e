import { z } from "zod";
import { field, listQuery, pageOf } from "../common";

/** In the order in which the list groups them. */
export const STOCK_CATEGORIES = ["door", "window", "material", "other"] as const;
export type StockCategory = (typeof STOCK_CATEGORIES)[number];

export const stockItemFields = z.object({
  name: field.requiredText("Name"),
  category: field.oneOf("Category", STOCK_CATEGORIES),
  sku: field.text("SKU"),
  unit: field.requiredText("Unit", 20),
  qty: field.quantity("Quantity"),
  reorderLevel: field.quantity("Reorder level"),
  cost: field.price("Cost"),
  price: field.price("Selling price"),
});
export type StockItemFields = z.output<typeof stockItemFields>;

export const DEFAULT_UNIT = "pcs";

export const newStockItem = stockItemFields.partial().extend({
  name: stockItemFields.shape.name,
  category: stockItemFields.shape.category,
});
export type NewStockItem = z.output<typeof newStockItem>;

/** A `qty` is recorded as a count, which `seenQty` guards. */
export const stockItemChanges = stockItemFields
  .extend({ seenQty: field.quantity("Quantity seen"), archived: field.flag("Archived") })
  .partial();
export type StockItemChanges = z.output<typeof stockItemChanges>;

/** All that a seller may see of an item. */
export const offeredItem = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(STOCK_CATEGORIES),
  unit: z.string(),
  price: z.number(),
  free: z.number(),
});
export type OfferedItem = z.output<typeof offeredItem>;

const stockItem = offeredItem.extend({
  businessId: z.string(),
  sku: z.string(),
  qty: z.number(),
  reorderLevel: z.number(),
  cost: z.number(),
  low: z.boolean(),
  reserved: z.number(),
  toBuy: z.number(),
  archived: z.boolean(),
});
export type StockItem = z.output<typeof stockItem>;

/** What one project still needs of an item. */
const reservation = z.object({
  projectId: z.string(),
  title: z.string(),
  remaining: z.number(),
  short: z.number(),
});
export type Reservation = z.output<typeof reservation>;

export const stockItemDetail = stockItem.extend({
  reservations: z.array(reservation),
  deletable: z.boolean(),
});
export type StockItemDetail = z.output<typeof stockItemDetail>;

const stockCounts = z.object({
  all: z.number(),
  low: z.number(),
  short: z.number(),
  toBuy: z.number(),
});
export type StockCounts = z.output<typeof stockCounts>;

export const stockItemPage = pageOf(stockItem).extend({ counts: stockCounts.optional() });
export type StockItemPage = z.output<typeof stockItemPage>;

export const stockItemQuery = listQuery.extend({
  category: field.oneOf("Category", STOCK_CATEGORIES).optional(),
  low: field.queryFlag("Low").optional(),
  short: field.queryFlag("Short").optional(),
  toBuy: field.queryFlag("To buy").optional(),
});
export type StockItemQuery = z.output<typeof stockItemQuery>;

/** Home's card. */
export const stockOverview = z.object({
  itemCount: z.number(),
  lowCount: z.number(),
  lowItems: z.array(stockItem),
});
export type StockOverview = z.output<typeof stockOverview>;
