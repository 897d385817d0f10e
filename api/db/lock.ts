import Sqlite from 'better-sqlite3';

/** A connection that nothing refers to would be collected, and its lock with it. */
const held = new Set<Sqlite.Database>();

/**
 * Takes a lock that the operating system frees however the process ends, and returns its release.
 * Node has no file locks, so this borrows SQLite's.
 */
export function takeLock(file: string, whenTaken: string): () => void {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    connection.close();
    throw error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY' ? new Error(whenTaken) : error;
  }
  held.add(connection);
  return () => {
    held.delete(connection);
    connection.close();
  };
}
