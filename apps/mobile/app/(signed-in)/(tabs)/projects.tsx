export { ProjectsScreen as default } from "@/modules/projects/screens/ProjectsScreen";
