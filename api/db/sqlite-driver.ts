import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { Db, Tables } from './tables';

export type RunSql = (sql: string, parameters: readonly unknown[]) => Promise<QueryResult<unknown>>;

/** The driver's own row objects are slower to make, to read and to pass between threads than these. */
export function rowsOf(columns: string[], tuples: unknown[][]): Record<string, unknown>[] {
  return tuples.map((values) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < columns.length; index++) row[columns[index]!] = values[index];
    return row;
  });
}

/** Each migration then applies whole or not at all. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely over one SQLite connection. Its own driver prepares each statement anew and cannot BEGIN IMMEDIATE. */
export function kyselyOver(run: RunSql, close: () => unknown): Db {
  const connection: DatabaseConnection = {
    executeQuery: <Row>(query: CompiledQuery) =>
      run(query.sql, query.parameters) as Promise<QueryResult<Row>>,
    streamQuery() {
      throw new Error('Streaming is not supported');
    },
  };
  const waiting: (() => void)[] = [];
  let inUse = false;

  const driver: Driver = {
    init: async () => {},
    async acquireConnection() {
      if (inUse) await new Promise<void>((resolve) => waiting.push(resolve));
      inUse = true;
      return connection;
    },
    async releaseConnection() {
      const next = waiting.shift();
      if (next) next();
      else inUse = false;
    },
    async beginTransaction(_, settings) {
      await run(settings.accessMode === 'read only' ? 'begin' : 'begin immediate', []);
    },
    async commitTransaction() {
      await run('commit', []);
    },
    async rollbackTransaction() {
      // A full disk makes SQLite roll back by itself, and this must not hide that cause.
      await run('rollback', []).catch(() => undefined);
    },
    async destroy() {
      await close();
    },
  };

  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
