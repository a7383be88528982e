export { AlertBell } from "./components/AlertBell";
