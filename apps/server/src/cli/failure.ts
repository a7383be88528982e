import pg from "pg";
import { NewerDatabase } from "../common/database/migrations";

/** Something the operator can put right, so it is printed without a stack. */
export class Failure extends Error {}

const SYSTEM_ADVICE: Record<string, string> = {
  EADDRINUSE: "The port is in use. Stop what is using it, or choose another with --port.",
  EADDRNOTAVAIL: "This computer has no such address. Check --host.",
  ENOTFOUND: "This computer has no such address. Check --host.",
  EACCES: "Permission was refused. Check who owns the file or folder, or choose a --port above 1023.",
  EEXIST: "--data must be a folder.",
  ENOTDIR: "--data must be a folder.",
  EROFS: "The disk is read-only.",
  ENOSPC: "The disk is full. Nothing was changed.",
  SQLITE_FULL: "The disk is full. Nothing was changed.",
  SQLITE_IOERR_WRITE: "The disk could not be written to. Nothing was changed.",
  SQLITE_BUSY: "Another program is holding the database. Try again.",
  SQLITE_CORRUPT: "The database is damaged. Restore a backup into a new --data folder.",
  SQLITE_READONLY: "The database cannot be written to. Check who owns --data.",
  SQLITE_CANTOPEN: "The file cannot be opened. Check its path and permissions.",
  SQLITE_NOTADB: "The file in the data folder is not a database. It was left as it is.",
};

export function describeFailure(error: NodeJS.ErrnoException): string {
  if (error instanceof Failure || error instanceof NewerDatabase) return error.message;
  if (error instanceof pg.DatabaseError) return `PostgreSQL refused: ${error.message}`;
  if (/^invalid (IP address|range on address)/.test(error.message))
    return `Check --trust-proxy: ${error.message}`;
  const advice = SYSTEM_ADVICE[error.code ?? ""];
  return advice ? `${advice} (${error.message})` : (error.stack ?? error.message);
}
