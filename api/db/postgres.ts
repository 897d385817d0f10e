import { setTimeout as pause } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { exact } from '@/domain/fixed-point';
import type { Engine } from './engine';
import type { Tables } from './tables';

const CHANNEL = 'barcode_store_changes';
const RELISTEN_DELAY_MS = 1000;

// pg returns bigint, count and sum as text.
const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) {
  types.setTypeParser(type, (text: string) => exact(Number(text)));
}

function connect(connectionString: string, max: number): Kysely<Tables> {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query; unheard, the same error would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

const snapshot: Engine['snapshot'] = (from, work) =>
  from.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);

export function postgresEngine(connectionString: string): Engine {
  const db = connect(connectionString, 10);
  const backgroundDb = connect(connectionString, 3);
  const asideDb = connect(connectionString, 3);
  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(listener: (topic: string) => void): Promise<void> {
    if (closed) return;
    const client = (listening = new pg.Client({ connectionString }));
    client
      .on('notification', ({ payload }) => listener(payload ?? ''))
      .on('error', () => undefined)
      .once('end', () =>
        pause(RELISTEN_DELAY_MS, listener, { ref: false })
          .then(listen)
          .catch(() => undefined),
      );
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  return {
    name: 'postgres',
    db,
    backgroundDb,
    asideDb,
    snapshot,
    sharedSnapshot: (work) => snapshot(backgroundDb, (reader) => work([reader])),
    async announce(on, topics) {
      await sql`select pg_notify(${CHANNEL}, topic) from unnest(${topics}::text[]) as topic`.execute(on);
    },
    onAnnouncement: listen,
    schema: {
      text: sql`text collate "C"`,
      clustered: (table) => table,
      async appendOnly(on, table) {
        await sql`create or replace function refuse_change() returns trigger language plpgsql as
          $$ begin raise exception '% is append-only', tg_table_name; end $$`.execute(on);
        await sql`create trigger append_only before update or delete on ${sql.id(table)}
          for each row execute function refuse_change()`.execute(on);
      },
    },
    async close() {
      closed = true;
      await Promise.all([listening?.end(), backgroundDb.destroy(), asideDb.destroy(), db.destroy()]);
    },
  };
}
