export { EditItemScreen as default } from "@/modules/stock/screens/ItemFormScreens";
