import { databaseOn, type Clock, type Database } from './database';
import { migrate } from './migrate';
import { sqliteEngine } from './sqlite';

export type DatabaseLocation = { file: string } | { url: string };

export async function openDatabase(location: DatabaseLocation, clock: Clock = Date.now): Promise<Database> {
  const engine =
    'url' in location
      ? (await import('./postgres')).postgresEngine(location.url)
      : sqliteEngine(location.file);
  try {
    await migrate(engine);
    return await databaseOn(engine, clock);
  } catch (error) {
    await engine.close();
    throw error;
  }
}
