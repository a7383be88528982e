import { onTestFinished, vi } from "vitest";

/** Every row as JSON, but for the count of guesses: a guess is paid for whatever happens next. */
export async function contentsOf(db): Promise<string[]> {
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== "attempts");
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

/** Keeps the server's log out of the test's output, and gives a way to read it. */
export function captureLog(): () => string {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return () => log.mock.calls.join("\n");
}
