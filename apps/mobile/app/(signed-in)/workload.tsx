export { WorkloadScreen as default } from "@/modules/projects/screens/WorkloadScreen";
