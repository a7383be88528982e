import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from "kysely";

export type Engine = "sqlite" | "postgres";

interface Column {
  type: "text" | "bigint" | "bytea";
  define(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder;
}

const required = (type: Column["type"]): Column => ({ type, define: (column) => column.notNull() });

/** Also holds days, instants and JSON. */
export const text = required("text");
/** Also holds scaled decimals, and booleans as 0 or 1. */
export const integer = required("bigint");
export const bytes = required("bytea");
export const key: Column = { type: "text", define: (column) => column.notNull().primaryKey() };
export const optional = ({ type }: Column): Column => ({ type, define: (column) => column });
export const ref = (table: string): Column => ({
  type: "text",
  define: (column) => column.notNull().references(`${table}.id`),
});
export const optionalRef = (table: string): Column => ({
  type: "text",
  define: (column) => column.references(`${table}.id`),
});

export interface SchemaBuilder {
  table(name: string, columns: Record<string, Column>, primaryKey?: string[]): Promise<void>;
  /** With `where`, only rows that pass that SQL are indexed. A query must repeat it, values included. */
  index(table: string, columns: string[], options?: { unique?: boolean; where?: string }): Promise<void>;
  dropIndex(table: string, columns: string[]): Promise<void>;
  /** Adds a whole number that is worked out from other data. `fill` is SQL for its value in each stored row. */
  derivedColumn(table: string, column: string, fill: string): Promise<void>;
}

export function schemaBuilder(
  db: Pick<Kysely<unknown>, "schema" | "getExecutor">,
  engine: Engine,
): SchemaBuilder {
  // Byte order on PostgreSQL too, so that both engines sort and page alike.
  const textType = engine === "postgres" ? sql`text collate "C"` : "text";
  return {
    async table(name, columns, primaryKey) {
      let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
      for (const [column, { type, define }] of Object.entries(columns)) {
        table = table.addColumn(column, type === "text" ? textType : type, define);
      }
      await (primaryKey ? table.addPrimaryKeyConstraint(`${name}_key`, primaryKey) : table).execute();
    },
    async index(table, columns, { unique = false, where } = {}) {
      let index = db.schema
        .createIndex([table, ...columns].join("_"))
        .on(table)
        .columns(columns);
      if (where) index = index.where(sql.raw<boolean>(where));
      await (unique ? index.unique() : index).execute();
    },
    dropIndex: (table, columns) => db.schema.dropIndex([table, ...columns].join("_")).execute(),
    async derivedColumn(table, column, fill) {
      await db.schema
        .alterTable(table)
        .addColumn(column, integer.type, (added) => integer.define(added).defaultTo(0))
        .execute();
      await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${sql.raw(fill)}`.execute(db);
    },
  };
}
