export { ItemPicker } from "./components/ItemPicker";
export { ProjectMaterials } from "./components/ProjectMaterials";
export { StockRow } from "./components/StockRow";
