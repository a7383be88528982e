export { projectSummary } from "./summary";
