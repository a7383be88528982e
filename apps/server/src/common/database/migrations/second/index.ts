import type { SchemaBuilder } from "../schemaBuilder";
import { indexMoneyAndPeople } from "./moneyAndPeople";
import { createPhotos } from "./photos";
import { indexQuotations } from "./quotations";
import { indexWork } from "./work";
import { storeReserved } from "./stock";

export async function createSecondSchema(schema: SchemaBuilder): Promise<void> {
  await createPhotos(schema);
  await indexMoneyAndPeople(schema);
  await indexQuotations(schema);
  await indexWork(schema);
  await storeReserved(schema);
}
