export { LedgerScreen as default } from "@/modules/ledger/screens/LedgerScreen";
