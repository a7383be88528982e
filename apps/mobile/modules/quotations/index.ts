export { LinesEditor, LiveTotals } from "./components/LinesEditor";
export { PricedLines } from "./components/LineSummary";
export { OpeningSketch } from "./components/OpeningSketch";
export { offerToVoid } from "./services/offerToVoid";
export { shareDocument } from "./services/shareDocument";
export { QuotationRow } from "./components/QuotationRow";
