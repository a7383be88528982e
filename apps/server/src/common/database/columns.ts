import { v7 } from "uuid";

export type Bit = 0 | 1;

export const toBit = (value: boolean): Bit => (value ? 1 : 0);

/** For an update, where `undefined` leaves the column alone. */
export function ifGiven<Value, Stored>(
  value: Value | undefined,
  store: (value: Value) => Stored,
): Stored | undefined {
  return value === undefined ? undefined : store(value);
}

/** Ids sort by the time of their making, so `order by id` is oldest first. */
export const newId = (): string => v7();
