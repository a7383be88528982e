export { pendingLeaveCount } from "./queries";
