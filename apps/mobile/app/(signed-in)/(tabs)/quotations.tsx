export { QuotationsScreen as default } from "@/modules/quotations/screens/QuotationsScreen";
