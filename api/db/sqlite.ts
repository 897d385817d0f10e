import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Engine } from './engine';
import { kyselyOver, type RunSql } from './sqlite-driver';
import { backgroundReader } from './sqlite-reader';

export const IN_MEMORY = ':memory:';
const CACHED_STATEMENTS = 500;

// A WAL file reopens with synchronous=NORMAL, so these are set on every open.
export const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'wal_autocheckpoint = 10000',
  'temp_store = MEMORY',
  'cache_size = -32000',
];

function cachingRunner(connection: Sqlite.Database): RunSql {
  const statements = new Map<string, Sqlite.Statement>();
  return async (text, parameters) => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statements.set(text, (statement = connection.prepare(text)));
    }
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
}

export function sqliteEngine(file: string): Engine {
  const connection = new Sqlite(file);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const db = kyselyOver(cachingRunner(connection), () => connection.close());
  const backgroundDb = file === IN_MEMORY ? db : backgroundReader(file);
  const asideDb = file === IN_MEMORY ? db : backgroundReader(file);

  return {
    name: 'sqlite',
    db,
    backgroundDb,
    asideDb,
    snapshot: (from, work) => from.transaction().setAccessMode('read only').execute(work),
    // One process owns the file, so there is nobody else to tell.
    announce: async () => {},
    onAnnouncement: async () => {},
    schema: {
      text: sql`text`,
      clustered: (table) => table.modifyEnd(sql`without rowid`) as typeof table,
      async appendOnly(on, table) {
        for (const event of ['update', 'delete']) {
          await sql`create trigger ${sql.id(`${table}_no_${event}`)} before ${sql.raw(event)} on ${sql.id(table)}
            begin select raise(abort, ${sql.lit(`${table} is append-only`)}); end`.execute(on);
        }
      },
    },
    async close() {
      await backgroundDb.destroy();
      await asideDb.destroy();
      await db.destroy();
      connection.close();
    },
  };
}
