export { InvoicesScreen as default } from "@/modules/invoices/screens/InvoicesScreen";
