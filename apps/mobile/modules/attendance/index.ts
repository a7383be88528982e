export { CheckInCard } from "./components/CheckInCard";
