export { addTasks, shiftOpenTasks } from "./assigning";
export { openingsOf } from "./openings";
export { reorderTasks } from "./ordering";
export { openTaskCount, openWork, taskSummary, todaysTasks } from "./overview";
export { announceTasks, markOpenTasks } from "./projectRollUp";
export { tasksOfProject } from "./queries";
