export { ClientScreen as default } from "@/modules/clients/screens/ClientScreen";
