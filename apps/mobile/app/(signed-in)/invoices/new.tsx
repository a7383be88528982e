export { NewInvoiceScreen as default } from "@/modules/invoices/screens/NewInvoiceScreen";
