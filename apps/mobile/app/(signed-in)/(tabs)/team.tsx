export { TeamScreen as default } from "@/modules/team/screens/TeamScreen";
