export { NewItemScreen as default } from "@/modules/stock/screens/ItemFormScreens";
