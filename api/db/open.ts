import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { databaseOn, type Clock, type Database } from './database';
import type { Engine } from './engine';
import { migrate, schemaAge, type SchemaAge } from './migrate';
import { sqliteEngine } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = { file: string } | { url: string };

/** Reads a SQLite file without changing a byte of it, which an ordinary open would. */
export async function peek<Result>(file: string, read: (db: Db) => Promise<Result>): Promise<Result> {
  const database = new Sqlite(file, { readonly: true });
  try {
    return await read(new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }));
  } finally {
    database.close();
  }
}

async function engineAt(location: DatabaseLocation): Promise<Engine> {
  return 'url' in location
    ? (await import('./postgres')).postgresEngine(location.url)
    : sqliteEngine(location.file);
}

async function ageAt(location: DatabaseLocation): Promise<SchemaAge> {
  if ('file' in location) return existsSync(location.file) ? peek(location.file, schemaAge) : 'empty';
  const engine = await engineAt(location);
  return schemaAge(engine.db).finally(engine.close);
}

/** Opens the database and brings its schema up to date. `beforeMigrating` can save it first, or refuse. */
export async function openDatabase(
  location: DatabaseLocation,
  clock: Clock = Date.now,
  beforeMigrating?: (age: 'empty' | 'older') => Promise<void>,
): Promise<Database> {
  const age = await ageAt(location);
  if (age === 'newer') {
    throw new Error('A newer version of Barcode Store wrote this database. Install that version to use it.');
  }
  if (age !== 'current') await beforeMigrating?.(age);
  const engine = await engineAt(location);
  try {
    if (age !== 'current') await migrate(engine);
    return await databaseOn(engine, clock);
  } catch (error) {
    await engine.close();
    throw error;
  }
}
