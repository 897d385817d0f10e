import type { CreateTableBuilder, RawBuilder } from 'kysely';
import type { Db } from './tables';

export type Readers = [Db, ...Db[]];

/** Everything in which SQLite and PostgreSQL differ. Queries and migrations are written once, on top of it. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  /** Runs its queries off the thread that takes sales. */
  backgroundDb: Db;
  /** The same, but never queued behind `backgroundDb`. */
  asideDb: Db;
  /** Reads from one consistent snapshot. */
  snapshot<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Reads in the background through one or more handles that work side by side and see the same snapshot. */
  sharedSnapshot<Result>(work: (readers: Readers) => Promise<Result>): Promise<Result>;
  /** Tells other server processes of a change, once the transaction commits. */
  announce(db: Db, topics: string[]): Promise<void>;
  onAnnouncement(listener: (topic: string) => void): Promise<void>;
  schema: {
    /** Text that sorts by its bytes. */
    text: RawBuilder<unknown>;
    /** Stores a table's rows in the order of its primary key, where the database can. */
    clustered<Table extends CreateTableBuilder<string, string>>(table: Table): Table;
    /** Makes the database refuse to change or delete the table's rows. */
    appendOnly(db: Db, table: string): Promise<void>;
  };
  close(): Promise<void>;
}
