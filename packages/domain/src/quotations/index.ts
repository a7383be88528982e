export * from "./lines";
export * from "./schemas";
export * from "./sketch";
export * from "./status";
export * from "./totals";
