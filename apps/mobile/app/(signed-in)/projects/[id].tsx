export { ProjectScreen as default } from "@/modules/projects/screens/ProjectScreen";
