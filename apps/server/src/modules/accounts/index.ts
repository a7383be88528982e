export { endInviteCode, issueInviteCode, issueResetCode } from "./codes";
export { findUserByEmail, toUser } from "./users";
