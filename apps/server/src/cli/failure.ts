/** Something the operator can put right, so it is printed without a stack. */
export class Failure extends Error {}

const SYSTEM_ADVICE: Record<string, string> = {
  EADDRINUSE: "The port is in use. Stop what is using it, or choose another with --port.",
  EADDRNOTAVAIL: "This computer has no such address. Check --host.",
  ENOTFOUND: "This computer has no such address. Check --host.",
  EACCES: "Permission was refused. Choose another --port or --data.",
  EEXIST: "--data must be a folder.",
  ENOTDIR: "--data must be a folder.",
  SQLITE_CANTOPEN: "The database cannot be opened. Check --data and its permissions.",
  SQLITE_NOTADB: "The file in the data folder is not a database. It was left as it is.",
};

export function describeFailure(error: NodeJS.ErrnoException): string {
  if (error instanceof Failure) return error.message;
  const advice = SYSTEM_ADVICE[error.code ?? ""];
  return advice ? `${advice} (${error.message})` : (error.stack ?? error.message);
}
