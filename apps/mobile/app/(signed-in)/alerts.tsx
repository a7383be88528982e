export { AlertsScreen as default } from "@/modules/alerts/screens/AlertsScreen";
