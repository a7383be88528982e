export { documentFileName, documentHtml } from "./html";
export { type Box, SKETCH_STROKE, sketchOpening } from "./sketch";
export { PAPER } from "./styles";
export type { PrintedDocument, PrintedLine } from "./types";
