export { MemberScreen as default } from "@/modules/team/screens/MemberScreen";
