import type { WriteContext } from "../context";
import { precompiled } from "./precompiled";

const countUp = precompiled((db, { businessId, name }: { businessId: string; name: string }) =>
  db
    .insertInto("counters")
    .values({ businessId, name, value: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["businessId", "name"])
        .doUpdateSet((row) => ({ value: row("counters.value", "+", 1) })),
    )
    .returning("value"),
);

/** `Q-0001`, `Q-0002` and so on. The count rolls back with the transaction, so it has no gaps. */
export async function nextDocumentNumber({ db, caller }: WriteContext, prefix: "Q" | "INV"): Promise<string> {
  const { value } = await countUp.one(db, { businessId: caller.businessId, name: prefix });
  return `${prefix}-${String(value).padStart(4, "0")}`;
}
