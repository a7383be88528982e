export { StepsScreen as default } from "@/modules/projects/screens/StepsScreen";
