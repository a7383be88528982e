export { readSettings } from "./service";
