export { ledgerTotals, recordIncome } from "./service";
