export { NewQuotationScreen as default } from "@/modules/quotations/screens/NewQuotationScreen";
