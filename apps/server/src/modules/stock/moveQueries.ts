import { Quantity, type Page } from "@bqs/domain/common";
import type { StockMove, StockMoveQuery } from "@bqs/domain/stock";
import type { ReadContext } from "../../common/context";
import { fetchPage } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";

function moves({ db, caller }: ReadContext) {
  return db
    .selectFrom("stockMoves")
    .innerJoin("users", "users.id", "stockMoves.userId")
    .leftJoin("projects", "projects.id", "stockMoves.projectId")
    .selectAll("stockMoves")
    .select(["users.name as userName", "projects.title as projectTitle"])
    .where("stockMoves.businessId", "=", caller.businessId);
}

function toMove(row: Row<"stockMoves"> & Pick<StockMove, "userName" | "projectTitle">): StockMove {
  return {
    ...row,
    qty: Quantity.fromSteps(row.qty),
    difference: Quantity.fromSteps(row.difference),
    qtyAfter: Quantity.fromSteps(row.qtyAfter),
    opening: row.opening === 1,
  };
}

export async function getMove(context: ReadContext, id: string): Promise<StockMove> {
  return toMove(
    found(await moves(context).where("stockMoves.id", "=", id).executeTakeFirst(), "That movement"),
  );
}

export async function listMoves(context: ReadContext, query: StockMoveQuery): Promise<Page<StockMove>> {
  let wanted = moves(context);
  if (query.itemId) wanted = wanted.where("itemId", "=", query.itemId);
  if (query.projectId) wanted = wanted.where("projectId", "=", query.projectId);
  const { items, nextCursor } = await fetchPage(wanted, { by: ["stockMoves.id"], direction: "desc" }, query);
  return { items: items.map(toMove), nextCursor };
}
