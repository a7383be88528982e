import type { Kysely, Selectable } from "kysely";
import type { Engine } from "./migrations/schemaBuilder";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export interface NoticeListener {
  onNotice(payload: string): void;
  /** Notices may have been lost, as when the database restarted. */
  onGap(): void;
}

/** What differs between SQLite and PostgreSQL. Every query is written once, against `db`. */
export interface Database {
  engine: Engine;
  db: Db;
  /** Makes other writers of this business wait until the transaction ends. */
  lockBusiness(transaction: Db, businessId: string): Promise<void>;
  /** Makes other processes that would migrate or restore wait until the transaction ends. */
  lockSchema(transaction: Db): Promise<void>;
  /** Tells every other server process, if and when the transaction commits. */
  notifyOthers(transaction: Db, payload: string): Promise<void>;
  listen(listener: NoticeListener): Promise<void>;
  close(): Promise<void>;
}
