export { findMembers } from "./service";
