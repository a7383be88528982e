import type { SchemaBuilder } from "../schemaBuilder";
import { createAccounts } from "./accounts";
import { createAlerts } from "./alerts";
import { createAttendance } from "./attendance";
import { createClients } from "./clients";
import { createInvoices } from "./invoices";
import { createLeave } from "./leave";
import { createLedger } from "./ledger";
import { createPlumbing } from "./plumbing";
import { createProjects } from "./projects";
import { createQuotations } from "./quotations";
import { createStock } from "./stock";
import { createTasks } from "./tasks";

/** A table comes after those that it refers to. */
export async function createFirstSchema(schema: SchemaBuilder): Promise<void> {
  await createAccounts(schema);
  await createPlumbing(schema);
  await createAlerts(schema);
  await createClients(schema);
  await createQuotations(schema);
  await createProjects(schema);
  await createTasks(schema);
  await createStock(schema);
  await createInvoices(schema);
  await createLedger(schema);
  await createAttendance(schema);
  await createLeave(schema);
}
