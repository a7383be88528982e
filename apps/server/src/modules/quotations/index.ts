export { checkLineItems, priceLines, storedTotals, toLine, toLineRow } from "./lines";
export { getQuotation } from "./queries";
export { markPlanned, markWithdrawn } from "./status";
