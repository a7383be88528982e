export { ItemScreen as default } from "@/modules/stock/screens/ItemScreen";
