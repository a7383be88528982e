export { addTasks, shiftOpenTasks } from "./assigning";
export { measuredSizes, openingsOf } from "./openings";
export { taskSummary, todaysTasks } from "./overview";
export { listTasks, tasksOfProject } from "./queries";
