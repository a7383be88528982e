import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./types";

type Values = Record<string, unknown>;

interface Precompiled<Given, Result> {
  (db: Db, values: Given): Promise<Result[]>;
  /** For a query that always gives a row, such as a count. */
  one(db: Db, values: Given): Promise<Result>;
}

class Blank {
  constructor(readonly name: string) {}
}

const blanks = new Proxy({}, { get: (_target, name) => new Blank(String(name)) });

/**
 * For a query on a hot path, where building and compiling it costs more than running it.
 * `build` runs once for each database, with blanks for its values: it may only hand each one to the
 * query, by name, and never test, spread or compute with them.
 */
export function precompiled<Given extends object, Result>(
  build: (db: Db, values: Given) => Compilable<Result>,
): Precompiled<Given, Result> {
  // A database and all of its transactions share one adapter.
  const byAdapter = new WeakMap<object, CompiledQuery<Result>>();
  async function all(db: Db, values: Given): Promise<Result[]> {
    const { adapter } = db.getExecutor();
    const query = byAdapter.get(adapter) ?? build(db, blanks as Given).compile();
    byAdapter.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Blank ? (values as Values)[value.name] : value,
    );
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  }
  return Object.assign(all, { one: async (db: Db, values: Given) => (await all(db, values))[0] as Result });
}
