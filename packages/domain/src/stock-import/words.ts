/** The words by which people's lists name columns, categories and totals. */
import { fold } from "../common";
import type { StockCategory } from "../stock";
import { IMPORT_FIELDS, type ImportField } from "./schemas";

/** Each field's headings, the surest first. */
const HEADINGS: Record<ImportField, string> = {
  name: `name, item name, product name, part name, article name, material name, product, item description,
    product description, item, article, description, title, part, particulars, bezeichnung, artikelname,
    artikel, nom, designation, nombre, descripcion, nome, omschrijving, naam, nazwa`,
  sku: `sku, sku code, item code, product code, stock code, part number, part no, item number, item no,
    article number, article no, art no, code, reference, ref, product id, item id, artikelnummer, art nr,
    codigo, codice`,
  category:
    "category, item category, product category, type, item type, group, kind, kategorie, categorie, categoria",
  unit: "unit, uom, unit of measure, einheit, unite, unidad, unita, eenheid",
  qty: `quantity, qty, on hand, quantity on hand, qty on hand, stock on hand, in stock, units in stock,
    quantity in stock, qty in stock, stock, current stock, stock level, stock qty, stock quantity,
    closing stock, opening stock, count, balance, menge, bestand, anzahl, quantite, cantidad, quantita,
    aantal, ilosc`,
  reorderLevel: `reorder level, reorder point, reorder at, reorder, minimum stock, min stock, minimum level,
    min level, minimum quantity, min qty, minimum, min, safety stock, mindestbestand, meldebestand,
    stock minimum, stock minimo`,
  cost: `cost, unit cost, cost price, cost per unit, cost each, purchase price, purchase cost, buying price,
    buy price, einkaufspreis, ek, prix d'achat, cout, costo, coste, inkoopprijs`,
  price: `selling price, sale price, sales price, sell price, price, unit price, price per unit, price each,
    retail price, list price, rate, verkaufspreis, vk, preis, prix de vente, prix, precio, prezzo, prijs, cena`,
};

const CATEGORIES: Record<StockCategory, string> = {
  door: "door, doors, tur, turen, porte, portes, puerta, puertas, porta, deur, deuren",
  window: "window, windows, fenster, fenetre, fenetres, ventana, ventanas, finestra, raam, ramen",
  material: "material, materials, raw material, raw materials, materiau, materiaux, materiales, materiale",
  other: "other, others, misc, miscellaneous, sonstiges, autre, otro, otros, altro",
};

const TOTALS = "total, totals, grand total, subtotal, sum, summe, gesamt, totaal, totale, razem";

/** Without case, accents, spaces, punctuation, or a remark in brackets such as "(EUR)". */
function bareWord(text: string): string {
  return fold(text.slice(0, 80))
    .replace(/\(.*?\)|\[.*?\]/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

const wordsOf = (list: string): string[] => list.split(",").map(bareWord);

export interface HeadingMeaning {
  field: ImportField;
  /** Lower is surer. */
  doubt: number;
}

const headings = new Map<string, HeadingMeaning>(
  IMPORT_FIELDS.flatMap((field) => wordsOf(HEADINGS[field]).map((word, doubt) => [word, { field, doubt }])),
);
const categories = new Map(
  Object.entries(CATEGORIES).flatMap(([category, list]) =>
    wordsOf(list).map((word) => [word, category as StockCategory]),
  ),
);
const totals = new Set(wordsOf(TOTALS));

export const meaningOf = (heading: string): HeadingMeaning | undefined => headings.get(bareWord(heading));
export const categoryCalled = (text: string): StockCategory | undefined => categories.get(bareWord(text));
export const saysTotal = (text: string): boolean => totals.has(bareWord(text));

/** Alike for texts that differ only in letter case, spacing or the way that accents are stored. */
export const sameness = (text: string): string => text.normalize().toLowerCase().replace(/\s+/g, " ").trim();
