export { everyItem, storeItems, type StoredItem } from "./bulk";
export { stockSummary } from "./itemQueries";
export {
  followChangedOrder,
  materialsOf,
  planMaterials,
  previewMaterials,
  setMaterials,
  settleMaterials,
} from "./materials";
export { refreshReserved, shortProjects } from "./reservations";
