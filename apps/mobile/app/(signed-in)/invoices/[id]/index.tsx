export { InvoiceScreen as default } from "@/modules/invoices/screens/InvoiceScreen";
