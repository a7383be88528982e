export { unpaidSummary } from "./queries";
