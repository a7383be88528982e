export { ToBuyScreen as default } from "@/modules/stock/screens/ToBuyScreen";
