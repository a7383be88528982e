import type { SchemaBuilder } from "../schemaBuilder";

export async function storeReserved(schema: SchemaBuilder): Promise<void> {
  await schema.derivedColumn(
    "projectMaterials",
    "remaining",
    `case when planned > issued
      and (select status from projects where id = "projectId") != 'cancelled' then planned - issued else 0 end`,
  );
  await schema.index("projectMaterials", ["itemId", "remaining", "projectId"], { where: "remaining > 0" });
  await schema.derivedColumn(
    "stockItems",
    "reserved",
    `(select coalesce(sum(remaining), 0) from "projectMaterials" where "itemId" = "stockItems".id)`,
  );
  // Low and short items are among those to buy, so this small index answers all three filters and their counts.
  await schema.index(
    "stockItems",
    ["businessId", "archived", "sortName", "id", "qty", "reserved", "reorderLevel"],
    {
      where: `"reorderLevel" >= qty - reserved`,
    },
  );
  await schema.dropIndex("stockMoves", ["projectId"]);
  await schema.index("stockMoves", ["projectId", "businessId", "id"], { where: `"projectId" is not null` });
  await schema.dropIndex("stockMoves", ["itemId", "type", "at"]);
  await schema.index("stockMoves", ["itemId", "at"], { where: "type = 'adjust'" });
}
