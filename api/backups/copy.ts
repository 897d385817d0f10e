import { closeSync, fdatasyncSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

/** About 2 MB. */
const PAGES_PER_SYNC = 500;

export const UNFINISHED = '.partial';

/** Makes the folder's renames survive a power cut. Windows cannot sync a folder. */
export function syncFolder(folder: string): void {
  if (process.platform === 'win32') return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function removeDatabase(file: string): void {
  for (const suffix of ['', '-journal', '-wal', '-shm']) rmSync(file + suffix, { force: true });
}

async function copyPages(source: string, target: string): Promise<void> {
  const connection = new Sqlite(source, { readonly: true });
  let descriptor: number | undefined;
  try {
    const output = (descriptor = openSync(target, 'wx', 0o600));
    // Without one snapshot for the whole copy, SQLite would start again after every sale.
    connection.exec('begin; select count(*) from sqlite_master');
    await connection.backup(target, {
      // Gigabytes of unsynced pages would make each sale's own sync wait for them.
      progress() {
        fdatasyncSync(output);
        return PAGES_PER_SYNC;
      },
    });
    fsyncSync(output);
  } finally {
    connection.close();
    if (descriptor !== undefined) closeSync(descriptor);
  }
}

function verify(file: string, check: string): void {
  const connection = new Sqlite(file);
  try {
    // The copy is then one file, even while it is being read.
    connection.pragma('journal_mode = delete');
    const verdict = String(connection.pragma(`${check}(1)`, { simple: true }));
    if (verdict !== 'ok') throw new Error(`the database is damaged (${verdict.split('\n').at(-1)})`);
  } finally {
    connection.close();
  }
}

/** Copies a database, which may be in use. The copy gets its name only once it is whole, checked and on disk. */
export async function copyDatabase(
  source: string,
  target: string,
  check: 'quick_check' | 'integrity_check',
): Promise<void> {
  const unfinished = target + UNFINISHED;
  removeDatabase(unfinished);
  try {
    await copyPages(source, unfinished);
    verify(unfinished, check);
    renameSync(unfinished, target);
    syncFolder(path.dirname(target));
  } finally {
    removeDatabase(unfinished);
  }
}
