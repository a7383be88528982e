export * from "./inputs";
export * from "./rules";
export * from "./schemas";
