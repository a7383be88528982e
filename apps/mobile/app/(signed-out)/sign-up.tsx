export { SignUpScreen as default } from "@/modules/accounts/screens/SignUpScreen";
