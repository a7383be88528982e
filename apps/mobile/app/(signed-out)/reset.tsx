export { ResetScreen as default } from "@/modules/accounts/screens/ResetScreen";
