import { Quantity, type Page } from "@bqs/domain/common";
import type { StockMove, StockMoveQuery } from "@bqs/domain/stock";
import type { ReadContext } from "../../common/context";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import type { Db, Row } from "../../common/database/types";
import { found } from "../../common/errors";

function moves(db: Db) {
  return db
    .selectFrom("stockMoves")
    .innerJoin("users", "users.id", "stockMoves.userId")
    .leftJoin("projects", "projects.id", "stockMoves.projectId")
    .selectAll("stockMoves")
    .select(["users.name as userName", "projects.title as projectTitle"]);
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

const moveById = precompiled((db, { id, businessId }: { id: string; businessId: string }) =>
  moves(db).where("stockMoves.id", "=", id).where("stockMoves.businessId", "=", businessId),
);

export async function getMove({ db, caller }: ReadContext, id: string): Promise<StockMove> {
  const [row] = await moveById(db, { id, businessId: caller.businessId });
  return toMove(found(row, "That movement"));
}

export async function listMoves(
  { db, caller }: ReadContext,
  query: StockMoveQuery,
): Promise<Page<StockMove>> {
  const { itemId, projectId, q, archived } = query;
  if (archived) return { items: [], nextCursor: null };
  const ownItems = db.selectFrom("stockItems").select("id").where("businessId", "=", caller.businessId);
  // One item's movements are found through the item alone, or SQLite would walk all of the business's.
  let wanted = itemId
    ? moves(db).where("itemId", "=", ownItems.where("id", "=", itemId))
    : moves(db).where("stockMoves.businessId", "=", caller.businessId);
  if (projectId) wanted = wanted.where("projectId", "=", projectId);
  if (q) wanted = wanted.where("itemId", "in", ownItems.where(matchesSearch(q, "stockItems.search")));
  const { items, nextCursor } = await fetchPage(wanted, { by: ["stockMoves.id"], direction: "desc" }, query);
  return { items: items.map(toMove), nextCursor };
}
