import { Migrator } from 'kysely';
import type { Engine } from './engine';
import { createInitialSchema } from './migrations/001-initial';
import type { Db } from './tables';

/** In order. A released migration never changes. */
const MIGRATIONS = { '001-initial': createInitialSchema };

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
