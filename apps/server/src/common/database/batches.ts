/** Few enough that a statement's parameters stay within every engine's limit. */
const ROWS_PER_STATEMENT = 200;

export function* inBatches<Value>(rows: readonly Value[]): Generator<Value[]> {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) yield rows.slice(at, at + ROWS_PER_STATEMENT);
}
