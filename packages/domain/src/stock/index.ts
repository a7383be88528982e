export * from "./levels";
export * from "./materials";
export * from "./moves";
export * from "./schemas";
