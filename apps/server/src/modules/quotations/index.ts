export { checkLineItems, priceLines, storedTotals, toLine, toLineRow, type LineRow } from "./lines";
export { getQuotation, listQuotations } from "./queries";
export { markWithdrawn } from "./status";
