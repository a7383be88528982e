export { OwnDay } from "./components/CheckInCard";
