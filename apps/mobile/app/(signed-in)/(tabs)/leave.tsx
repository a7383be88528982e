export { LeaveScreen as default } from "@/modules/leave/screens/LeaveScreen";
