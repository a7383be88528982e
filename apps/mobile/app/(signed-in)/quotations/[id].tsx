export { QuotationScreen as default } from "@/modules/quotations/screens/QuotationScreen";
