export * from "./access";
export * from "./decimal";
export * from "./errors";
export * as field from "./fields";
export * from "./limits";
export * from "./lists";
export * from "./live";
export * from "./time";
export * from "./typedNumber";
