export { SettleScreen as default } from "@/modules/stock/screens/SettleScreen";
