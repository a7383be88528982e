export { salesOfMonth } from "./service";
