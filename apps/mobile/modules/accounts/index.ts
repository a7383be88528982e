export { usePasswordInput } from "./components/credentials";
