import { cellText, quoted, type Cell, type Table } from "./cells";
import type { Findings } from "./rows";
import type { RowNote } from "./schemas";

const WESTERN = "windows-1252";
const CODE_PAGES: [cities: RegExp, codePage: string][] = [
  [/Warsaw|Prague|Bratislava|Budapest|Ljubljana|Zagreb|Sarajevo|Belgrade|Bucharest|Tirane/, "windows-1250"],
  [/Moscow|Kyiv|Kiev|Minsk|Sofia|Skopje|Almaty/, "windows-1251"],
  [/Athens|Nicosia/, "windows-1253"],
  [/Istanbul/, "windows-1254"],
  [/Tallinn|Riga|Vilnius/, "windows-1257"],
];

/** The one that Windows saves CSV files in where the business is. */
export const codePageIn = (timeZone: string): string =>
  CODE_PAGES.find(([cities]) => cities.test(timeZone))?.[1] ?? WESTERN;

export const isCodePage = (encoding: string | null): boolean => Boolean(encoding?.startsWith("windows"));

const NO_LETTER = /[\ufffd\x80-\x9f\p{Unassigned}]/u;
/** Names that no workshop gave its stock: `Äâåðü`, `wkrêt ma³y`, `Kapý`, `TÃ¼r`, `PoignŽe`. */
const NOT_WESTERN = /[ýþŸ]|[À-ÿ]{4}|Ã[\xa0-\xbf]|[£¥³¹]\p{Ll}|\p{Ll}[¿Ž]/u;

/** Shows the owner a sample of the accented letters, and stops the import where they make no sense. */
export function checkLetters(table: Table, encoding: string, { problems, notes }: Findings): void {
  const firstWith = (letters: RegExp, verdict: string): RowNote | undefined => {
    const matches = (cell: Cell): boolean => letters.test(cellText(cell));
    const line = table.find(({ cells }) => cells.some(matches));
    if (!line) return undefined;
    return {
      row: line.row,
      message: `${quoted(line.cells.find(matches))} is read as ${encoding}. ${verdict}`,
    };
  };
  const wrong = "It looks wrong. Choose the file's encoding.";
  const garbled = firstWith(NO_LETTER, wrong) ?? (encoding === WESTERN && firstWith(NOT_WESTERN, wrong));
  const sample =
    isCodePage(encoding) && firstWith(/\P{ASCII}/u, "Choose another encoding if it looks wrong.");
  if (garbled) problems.push({ ...garbled, settledBy: "encoding" });
  else if (sample) notes.push(sample);
}
