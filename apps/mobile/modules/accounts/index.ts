export { PasswordField } from "./components/credentials";
