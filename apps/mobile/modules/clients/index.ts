export { ClientField } from "./components/ClientField";
