export { setOnDuty, setUnderLeave } from "./calendar";
export { attendanceToday, ownAttendanceToday } from "./today";
