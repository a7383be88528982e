export { TaskScreen as default } from "@/modules/tasks/screens/TaskScreen";
