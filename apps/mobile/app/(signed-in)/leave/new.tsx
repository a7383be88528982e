export { LeaveRequestScreen as default } from "@/modules/leave/screens/LeaveRequestScreen";
