export { PlanScreen as default } from "@/modules/projects/screens/PlanScreen";
