export { ImportScreen as default } from "@/modules/stock-import/screens/ImportScreen";
