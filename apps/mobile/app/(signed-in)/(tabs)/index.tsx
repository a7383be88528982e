export { HomeScreen as default } from "@/modules/home/screens/HomeScreen";
