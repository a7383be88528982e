export { ClientsScreen as default } from "@/modules/clients/screens/ClientsScreen";
