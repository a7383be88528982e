export { View as Pile } from "react-native";
