export * from "./lines";
export * from "./schemas";
export * from "./status";
export * from "./totals";
