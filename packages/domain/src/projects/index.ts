export * from "./orderChanges";
export * from "./planning";
export * from "./schemas";
export * from "./status";
