import { Money } from "@bqs/domain/common";
import type { ProjectOverview } from "@bqs/domain/projects";
import type { ReadContext } from "../../common/context";
import { shortProjectIds } from "../stock";
import { waitingQuotations } from "./queries";

const SHOWN = 3;

function firstFew<Item>(items: Item[]): { count: number; items: Item[] } {
  return { count: items.length, items: items.slice(0, SHOWN) };
}

export async function projectSummary(context: ReadContext): Promise<ProjectOverview> {
  const { db, caller } = context;
  const waiting = await waitingQuotations(context)
    .innerJoin("clients", "clients.id", "quotations.clientId")
    .select(["quotations.id", "quotations.number", "quotations.total", "clients.name as clientName"])
    .orderBy("quotations.confirmedAt")
    .execute();
  const unsettled = db
    .selectFrom("projects")
    .select(["id", "title"])
    .where("businessId", "=", caller.businessId)
    .where("settled", "=", 0)
    .orderBy("id");
  const toSettle = await unsettled
    .where("status", "=", "completed")
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("projectMaterials")
          .select("itemId")
          .whereRef("projectId", "=", "projects.id")
          .whereRef("planned", ">", "issued"),
      ),
    )
    .execute();
  const shortIds = [...(await shortProjectIds(context))];
  return {
    toPlan: firstFew(waiting.map((quotation) => ({ ...quotation, total: Money.fromSteps(quotation.total) }))),
    toSettle: firstFew(toSettle),
    short: firstFew(shortIds.length > 0 ? await unsettled.where("id", "in", shortIds).execute() : []),
  };
}
