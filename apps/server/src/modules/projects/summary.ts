import { Money } from "@bqs/domain/common";
import type { ProjectOverview } from "@bqs/domain/projects";
import type { ReadContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import { shortProjects } from "../stock";
import { waitingQuotations } from "./queries";

const SHOWN = 3;

function firstFew<Item>(items: Item[]): { count: number; items: Item[] } {
  return { count: items.length, items: items.slice(0, SHOWN) };
}

const toPlan = precompiled((db, { businessId }: { businessId: string }) =>
  waitingQuotations(db, businessId)
    .innerJoin("clients", "clients.id", "quotations.clientId")
    .select(["quotations.id", "quotations.number", "quotations.total", "clients.name as clientName"])
    .orderBy("quotations.confirmedAt"),
);

const unsettled = precompiled((db, { businessId }: { businessId: string }) =>
  db
    .selectFrom("projects")
    .select(["id", "title"])
    .where("businessId", "=", businessId)
    .where("status", "=", "completed")
    .where("settled", "=", 0)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("projectMaterials")
          .select("itemId")
          .whereRef("projectId", "=", "projects.id")
          .whereRef("planned", ">", "issued"),
      ),
    )
    .orderBy("id"),
);

const someProject = precompiled((db, { businessId }: { businessId: string }) =>
  db.selectFrom("projects").select("id").where("businessId", "=", businessId).limit(1),
);

export async function projectSummary({ db, caller }: ReadContext): Promise<ProjectOverview> {
  const { count, items } = firstFew(await toPlan(db, caller));
  return {
    toPlan: {
      count,
      items: items.map((quotation) => ({ ...quotation, total: Money.fromSteps(quotation.total) })),
    },
    toSettle: firstFew(await unsettled(db, caller)),
    short: firstFew(await shortProjects(db, caller)),
    any: (await someProject(db, caller)).length > 0,
  };
}
