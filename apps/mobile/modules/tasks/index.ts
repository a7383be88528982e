export { CoveredLinesField } from "./components/CoveredLinesField";
export { HandOverSheet } from "./components/HandOverSheet";
export { OpeningList } from "./components/OpeningList";
export { PersonPicker } from "./components/PersonPicker";
export { TaskRow } from "./components/TaskRow";
export { TaskSheet } from "./components/TaskSheet";
export { TodaysTasks } from "./components/TodaysTasks";
export { UpdateTimeline } from "./components/UpdateTimeline";
