export { AttendanceScreen as default } from "@/modules/attendance/screens/AttendanceScreen";
