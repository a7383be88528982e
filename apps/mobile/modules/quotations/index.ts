export { LinesEditor, LiveTotals } from "./components/LinesEditor";
export { LineSummary, PricedLines } from "./components/LineSummary";
export { OpeningSketch } from "./components/OpeningSketch";
export { shareDocument } from "./services/shareDocument";
