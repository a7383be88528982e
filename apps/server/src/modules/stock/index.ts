export { stockSummary } from "./itemQueries";
export {
  followChangedOrder,
  materialsOf,
  planMaterials,
  previewMaterials,
  setMaterials,
  settleMaterials,
} from "./materials";
export { shortProjectIds } from "./reservations";
