import { dayIn, timeIn, type Day, type DecimalMark } from "@bqs/domain/common";
import { format } from "date-fns/format";
import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { useBusiness } from "./queries";

const { languageTag, decimalSeparator } = getLocales()[0];
const plain = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 4 });

/** The one on the keypad, which on iOS follows the region and not the language. */
export const DECIMAL_MARK: DecimalMark = decimalSeparator === "," ? "," : ".";

export const formatNumber = (value: number): string => plain.format(value);
export const formatDay = (day: Day, pattern = "d MMM yyyy"): string =>
  format(new Date(`${day}T12:00:00`), pattern);

export interface Formats {
  money(amount: number): string;
  /** Up to four decimals. */
  price(amount: number): string;
  number(value: number): string;
  day(day: Day, pattern?: string): string;
  time(instant: string): string;
  moment(instant: string): string;
  today(): Day;
}

/** In the business's currency and time zone, whatever the phone's. */
export function useFormats(): Formats {
  const { currency, timeZone } = useBusiness();
  return useMemo(() => {
    const inCurrency = (maximumFractionDigits: number): ((amount: number) => string) => {
      const formatter = new Intl.NumberFormat(languageTag, {
        style: "currency",
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits,
      });
      return (amount) => formatter.format(amount);
    };
    return {
      money: inCurrency(2),
      price: inCurrency(4),
      number: formatNumber,
      day: formatDay,
      time: (instant) => timeIn(instant, timeZone),
      moment: (instant) => `${formatDay(dayIn(instant, timeZone))}, ${timeIn(instant, timeZone)}`,
      today: () => dayIn(new Date(), timeZone),
    };
  }, [currency, timeZone]);
}
