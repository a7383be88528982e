export { documentFileName, documentHtml } from "./html";
export { PAPER } from "./styles";
export type { PrintedDocument, PrintedLine } from "./types";
