export { getClient, setLeadStatus } from "./service";
