export { EditInvoiceScreen as default } from "@/modules/invoices/screens/EditInvoiceScreen";
