export { StockScreen as default } from "@/modules/stock/screens/StockScreen";
