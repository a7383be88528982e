export { BusinessScreen as default } from "@/modules/settings/screens/BusinessScreen";
