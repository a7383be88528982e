import type { SchemaBuilder } from "../schemaBuilder";

export async function indexQuotations(schema: SchemaBuilder): Promise<void> {
  await schema.derivedColumn(
    "quotations",
    "unplanned",
    `case when status = 'confirmed' and "withdrawnAt" is null
      and not exists (select 1 from projects where "quotationId" = quotations.id) then 1 else 0 end`,
  );
  await schema.index("quotations", ["businessId", "archived", "unplanned", "id"]);
  await schema.index("quotations", ["businessId", "archived", "status", "id"]);
  await schema.dropIndex("quotations", ["clientId"]);
  await schema.index("quotations", ["clientId", "businessId", "archived", "id"]);
}
