import { Money } from "@bqs/domain/common";
import { FIELD_HEADINGS, FORMULA_LOOKALIKE, IMPORT_FIELDS } from "@bqs/domain/stock-import";
import Papa from "papaparse";
import type { ReadContext } from "../../common/context";
import { everyItem } from "../stock";

const TEXT_COLUMNS = IMPORT_FIELDS.indexOf("qty");

/** Two or four decimals, never three: that tells an import that the point in `1.250` is a decimal mark. */
const amountText = (amount: number): string => amount.toFixed(Money.fits(amount) ? 2 : 4);

export async function exportItems(context: ReadContext): Promise<string> {
  const rows = (await everyItem(context))
    .filter(({ archived }) => !archived)
    .map((item) =>
      IMPORT_FIELDS.map((field) =>
        field === "cost" || field === "price" ? amountText(item[field]) : item[field],
      ),
    );
  const headings = IMPORT_FIELDS.map((field) => FIELD_HEADINGS[field]);
  const list = Papa.unparse(rows, {
    quotes: (_value: unknown, column: number) => column < TEXT_COLUMNS,
    escapeFormulae: FORMULA_LOOKALIKE,
  });
  // Without the byte-order mark, Excel reads UTF-8 as a Windows code page.
  return `${Papa.BYTE_ORDER_MARK}${headings.join(",")}\r\n${list && `${list}\r\n`}`;
}
