export { MyTasksScreen as default } from "@/modules/tasks/screens/MyTasksScreen";
