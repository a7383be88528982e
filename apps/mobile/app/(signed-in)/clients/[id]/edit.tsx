export { EditClientScreen as default } from "@/modules/clients/screens/EditClientScreen";
