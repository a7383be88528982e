import { pageOf } from "@bqs/domain/common";
import {
  deliveryInput,
  newStockItem,
  newStockMove,
  offeredItem,
  stockItemChanges,
  stockItemDetail,
  stockItemPage,
  stockItemQuery,
  stockMove,
  stockMoveChanges,
  stockMovePage,
  stockMoveQuery,
} from "@bqs/domain/stock";
import type { Router } from "../../common/http/router";
import { getItem, listItems } from "./itemQueries";
import { changeItem, createItem, deleteItem } from "./items";
import { getMove, listMoves } from "./moveQueries";
import { changeMoveReason, recordBatch, recordMove } from "./moves";

const offeredPage = pageOf(offeredItem);

export function stockRoutes(router: Router): void {
  itemRoutes(router);
  moveRoutes(router);
}

function itemRoutes(router: Router): void {
  router.read(
    "GET /stock-items",
    {
      who: "seller",
      summary: "List items by category and name; a seller sees only price and free quantity",
      query: stockItemQuery,
      reply: stockItemPage.or(offeredPage),
    },
    async (context, { query }) => {
      if (context.caller.role === "owner") return listItems(context, query);
      // These filters would tell a seller about the reorder levels.
      return offeredPage.parse(await listItems(context, { ...query, low: undefined, toBuy: undefined }));
    },
  );
  router.read(
    "GET /stock-items/:id",
    { who: "seller", summary: "Read an item and its reservations", reply: stockItemDetail.or(offeredItem) },
    async (context, { id }) => {
      const item = await getItem(context, id);
      return context.caller.role === "owner" ? item : offeredItem.parse(item);
    },
  );
  router.write(
    "POST /stock-items",
    { who: "owner", summary: "Add an item", body: newStockItem, reply: stockItemDetail, status: 201 },
    (context, { body }) => createItem(context, body),
  );
  router.write(
    "PATCH /stock-items/:id",
    {
      who: "owner",
      summary: "Change, archive or restore an item",
      body: stockItemChanges,
      reply: stockItemDetail,
    },
    (context, { id, body }) => changeItem(context, id, body),
  );
  router.write(
    "DELETE /stock-items/:id",
    { who: "owner", summary: "Delete an item that has no movements" },
    (context, { id }) => deleteItem(context, id),
  );
}

function moveRoutes(router: Router): void {
  router.read(
    "GET /stock-moves",
    { who: "owner", summary: "List movements, newest first", query: stockMoveQuery, reply: stockMovePage },
    (context, { query }) => listMoves(context, query),
  );
  router.read(
    "GET /stock-moves/:id",
    { who: "owner", summary: "Read a movement", reply: stockMove },
    (context, { id }) => getMove(context, id),
  );
  router.write(
    "POST /stock-moves",
    {
      who: "owner",
      summary: "Record an in, an out or a count",
      body: newStockMove,
      reply: stockMove,
      status: 201,
    },
    (context, { body }) => recordMove(context, body),
  );
  router.write(
    "POST /stock-moves/delivery",
    { who: "owner", summary: "Record the ins of a delivery, all or none", body: deliveryInput },
    (context, { body }) =>
      recordBatch(context, body.moves, { type: "in", reason: body.reason || "Delivery", at: body.at }),
  );
  router.write(
    "PATCH /stock-moves/:id",
    { who: "owner", summary: "Change a movement's reason", body: stockMoveChanges, reply: stockMove },
    (context, { id, body }) => changeMoveReason(context, id, body.reason),
  );
}
