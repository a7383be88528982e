export { SignInScreen as default } from "@/modules/accounts/screens/SignInScreen";
