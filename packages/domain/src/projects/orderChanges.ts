import { openingName, sizeText, type QuotedOpening } from "../tasks";

export interface OrderChange {
  lineId: string;
  text: string;
}

/** What a changed order means for those who make and fit it. Prices are not part of that. */
export function orderChanges(
  before: readonly QuotedOpening[],
  after: readonly QuotedOpening[],
): OrderChange[] {
  function changeTo(line: QuotedOpening): string {
    const old = before.find(({ id }) => id === line.id);
    if (!old) return `Added: ${openingName(line, after)}`;
    const news = [
      line.description !== old.description && line.description,
      line.qty !== old.qty && `quantity ${line.qty}`,
      sizeText(line) !== sizeText(old) && `${sizeText(line)} mm`,
    ].filter(Boolean);
    return news.length > 0 ? `${openingName(old, before)}: now ${news.join(", ")}` : "";
  }
  const removed = before.filter((old) => !after.some(({ id }) => id === old.id));
  return [
    ...after.map((line) => ({ lineId: line.id, text: changeTo(line) })).filter(({ text }) => text !== ""),
    ...removed.map((old) => ({ lineId: old.id, text: `Removed: ${openingName(old, before)}` })),
  ];
}
