export { NewClientScreen as default } from "@/modules/clients/screens/NewClientScreen";
