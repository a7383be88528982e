import type { MoveType, StockCategory } from "@bqs/domain/stock";
import type { Bit } from "../columns";

export interface StockTables {
  stockItems: {
    id: string;
    businessId: string;
    name: string;
    sku: string;
    skuKey: string | null;
    category: StockCategory;
    unit: string;
    qty: number;
    /** What open projects still have to take, kept in step by `refreshReserved`. */
    reserved: number;
    reorderLevel: number;
    cost: number;
    price: number;
    archived: Bit;
    /** The category's place, then the folded name: the list's order. */
    sortName: string;
    search: string;
  };
  stockMoves: {
    id: string;
    businessId: string;
    itemId: string;
    type: MoveType;
    qty: number;
    difference: number;
    qtyAfter: number;
    reason: string;
    projectId: string | null;
    userId: string;
    opening: Bit;
    at: string;
    receivedAt: string;
  };
  projectMaterials: {
    projectId: string;
    itemId: string;
    planned: number;
    issued: number;
    /** What the project still reserves, kept in step by `refreshReserved`. */
    remaining: number;
  };
}
