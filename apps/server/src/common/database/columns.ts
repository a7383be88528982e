import { sql, type RawBuilder, type SqlBool } from "kysely";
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

/** For an update. Setting an indexed column rewrites its indexes, even when the value stays. */
export const ifChanged = <Value>(value: Value, stored: Value): Value | undefined =>
  value === stored ? undefined : value;

/** Ids sort by the time of their making, so `order by id` is oldest first. */
export const newId = (): string => v7();

/**
 * The check of a row's business, for a query that something narrower leads, such as a list of ids.
 * SQLite would take a plain comparison for the best way in, and read every row of the business.
 */
export const inBusiness = (table: string, businessId: string): RawBuilder<SqlBool> =>
  sql`${sql.ref(`${table}.businessId`)} || '' = ${businessId}`;
