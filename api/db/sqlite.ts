import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Engine } from './engine';
import { backgroundCheckpoints } from './sqlite-checkpoints';
import { kyselyOver, rowsOf, type RunSql } from './sqlite-driver';
import { connectionOnThread } from './sqlite-thread';
import type { Db } from './tables';

export const IN_MEMORY = ':memory:';
const CACHED_STATEMENTS = 500;

// A WAL file reopens with synchronous=NORMAL, so these are set on every open.
export const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'temp_store = MEMORY',
  'cache_size = -16000',
];
/** `backgroundCheckpoints` does that work. A log that a long read has stretched is cut back to 64 MB. */
const WRITER_PRAGMAS = [...PRAGMAS, 'wal_autocheckpoint = 0', `journal_size_limit = ${64 * 2 ** 20}`];
/** Each commit empties a reader's cache, so a large one would buy nothing. */
const READER = { readonly: true, pragmas: ['cache_size = -4000'] };

function cachingRunner(connection: Sqlite.Database, onCommit: () => void): RunSql {
  const statements = new Map<string, { statement: Sqlite.Statement; columns?: string[] }>();
  return async (text, parameters) => {
    let prepared = statements.get(text);
    if (!prepared) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = connection.prepare(text);
      const columns = statement.reader
        ? statement
            .raw()
            .columns()
            .map(({ name }) => name)
        : undefined;
      statements.set(text, (prepared = { statement, columns }));
    }
    const { statement, columns } = prepared;
    if (columns) return { rows: rowsOf(columns, statement.all(parameters) as unknown[][]) };
    // A migration can change what `select *` gives.
    if (/^\s*(alter|drop)\b/i.test(text)) statements.clear();
    const { changes } = statement.run(parameters);
    if (text === 'commit') onCommit();
    return { rows: [], numAffectedRows: BigInt(changes) };
  };
}

const snapshot: Engine['snapshot'] = (from, work) =>
  from.transaction().setAccessMode('read only').execute(work);
const startReading = (reader: Db): Promise<unknown> =>
  reader.selectFrom('serverState').select('id').execute();

export function sqliteEngine(file: string): Engine {
  const connection = new Sqlite(file);
  for (const pragma of WRITER_PRAGMAS) connection.pragma(pragma);
  const db = kyselyOver(
    cachingRunner(connection, () => checkpoints.consider()),
    () => connection.close(),
  );
  const backgroundDb = file === IN_MEMORY ? db : connectionOnThread(file, READER);
  const asideDb = file === IN_MEMORY ? db : connectionOnThread(file, READER);
  const helper = connectionOnThread(file, { readonly: false, pragmas: PRAGMAS });
  const logState = connection.prepare<[], { log: number }>('pragma wal_checkpoint(noop)');
  const checkpoints = backgroundCheckpoints({
    file,
    writer: db,
    helper,
    logLength: () => logState.get()!.log,
  });

  return {
    name: 'sqlite',
    db,
    backgroundDb,
    asideDb,
    snapshot,
    sharedSnapshot: (work) =>
      snapshot(backgroundDb, async (first) => {
        if (file === IN_MEMORY) return work([first]);
        // It lives only as long as the read, so that its memory goes back.
        const spareDb = connectionOnThread(file, READER);
        return snapshot(spareDb, async (second) => {
          // A snapshot starts at its first read, and nothing commits while the writer's connection is held.
          await db.connection().execute(() => Promise.all([first, second].map(startReading)));
          return work([first, second]);
        }).finally(() => spareDb.destroy());
      }),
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
      await checkpoints.stop();
      await helper.destroy();
      await backgroundDb.destroy();
      await asideDb.destroy();
      await db.destroy();
      connection.close();
      await checkpoints.release();
    },
  };
}
