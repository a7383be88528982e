export type DecimalMark = "." | ",";

/** Thousands in threes, or the Indian twos before the last three. */
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

/** The number that `text` spells if `mark` is its decimal mark, or NaN. */
export function readWithMark(text: string, mark: DecimalMark): number {
  const [, sign, digits] = /^([+\-−]?)\s*(.*)$/s.exec(text.trim()) ?? [];
  const [whole = "", fraction = "", ...extra] = (digits ?? "").split(mark);
  const groups = whole.replace(/[.,\s'’]/g, "_");
  const wholeIsValid = /^\d*$/.test(whole) || GROUPED.test(groups);
  if (extra.length > 0 || !wholeIsValid || !/^\d*$/.test(fraction) || whole + fraction === "") return NaN;
  const value = Number(`${groups.replaceAll("_", "")}.${fraction}`);
  return sign && sign !== "+" ? 0 - value : value;
}

/** Reads a number as people type or paste it. Only text like `1,234` needs `localMark` to decide. */
export function readTypedNumber(text: string, localMark: DecimalMark): number {
  const local = readWithMark(text, localMark);
  return Number.isNaN(local) ? readWithMark(text, localMark === "." ? "," : ".") : local;
}
