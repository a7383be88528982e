import type { Compilable, Insertable, Kysely, Updateable } from "kysely";
import { precompiled } from "./precompiled";
import type { Tables } from "./tables";
import type { Db } from "./types";

type Columns = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Columns>>;

const statements = new Map<string, (db: Db, columns: Columns) => Promise<unknown>>();

/** Compiles a statement once for each set of columns that it is given. `undefined` leaves a column out. */
async function run(
  db: Db,
  name: string,
  columns: Columns,
  build: (db: AnyTables, blanks: Columns) => Compilable,
): Promise<void> {
  const given = Object.keys(columns).filter((column) => columns[column] !== undefined);
  const key = `${name} ${given.join()}`;
  const statement =
    statements.get(key) ??
    precompiled((tables, blanks: Columns) =>
      build(
        tables as unknown as AnyTables,
        Object.fromEntries(given.map((column) => [column, blanks[column]])),
      ),
    );
  statements.set(key, statement);
  await statement(db, columns);
}

export function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  return run(db, `insert ${table}`, row, (tables, values) =>
    tables.insertInto(table as string).values(values),
  );
}

export function updateRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  changes: { id: string } & Updateable<Tables[Table]>,
): Promise<void> {
  return run(db, `update ${table}`, changes, (tables, { id, ...values }) =>
    tables
      .updateTable(table as string)
      .set(values)
      .where("id", "=", id),
  );
}
