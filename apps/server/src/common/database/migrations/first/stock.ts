import { integer, key, optional, optionalRef, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createStock(schema: SchemaBuilder): Promise<void> {
  await schema.table("stockItems", {
    id: key,
    businessId: ref("businesses"),
    name: text,
    sku: text,
    skuKey: optional(text),
    category: text,
    unit: text,
    qty: integer,
    reorderLevel: integer,
    cost: integer,
    price: integer,
    archived: integer,
    sortName: text,
    search: text,
  });
  await schema.index("stockItems", ["businessId", "skuKey"], { unique: true });
  await schema.index("stockItems", ["businessId", "archived", "sortName", "id"]);
  await schema.table("stockMoves", {
    id: key,
    businessId: ref("businesses"),
    itemId: ref("stockItems"),
    type: text,
    qty: integer,
    difference: integer,
    qtyAfter: integer,
    reason: text,
    projectId: optionalRef("projects"),
    userId: ref("users"),
    opening: integer,
    at: text,
    receivedAt: text,
  });
  await schema.index("stockMoves", ["itemId", "id"]);
  await schema.index("stockMoves", ["itemId", "type", "at"]);
  await schema.index("stockMoves", ["businessId", "id"]);
  await schema.index("stockMoves", ["projectId"]);
  await schema.table(
    "projectMaterials",
    {
      projectId: ref("projects"),
      itemId: ref("stockItems"),
      planned: integer,
      issued: integer,
    },
    ["projectId", "itemId"],
  );
  await schema.index("projectMaterials", ["itemId"]);
}
