export { FORMULA_LOOKALIKE, isFilled, NOT_CALCULATED, type Cell, type Table } from "./cells";
export { findHeadings, HEADING_SEARCH_ROWS } from "./layout";
export * from "./letters";
export * from "./plan";
export * from "./reading";
export type { Findings, ListedItem } from "./rows";
export * from "./schemas";
