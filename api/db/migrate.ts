import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import type { Engine } from './engine';
import { createInitialSchema } from './migrations/001-initial';
import type { Db } from './tables';

/** In order. A released migration never changes. */
const MIGRATIONS = { '001-initial': createInitialSchema };

export type SchemaAge = 'empty' | 'older' | 'current' | 'newer';

/** How a database's schema compares with this version's. It only reads. */
export async function schemaAge(db: Db): Promise<SchemaAge> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === DEFAULT_MIGRATION_TABLE)) return 'empty';
  const { rows } = await sql<{ name: string }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(
    db,
  );
  if (rows.length === 0) return 'empty';
  if (rows.some((row) => !Object.hasOwn(MIGRATIONS, row.name))) return 'newer';
  return rows.length < Object.keys(MIGRATIONS).length ? 'older' : 'current';
}

export async function migrate(engine: Engine): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, apply]) => [
    name,
    { up: (db: Db) => apply(db, engine.schema) },
  ]);
  const migrator = new Migrator({
    db: engine.db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
