import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { schemaAge } from '@/api/db/migrate';
import { openDatabase, peek } from '@/api/db/open';
import { lockBackups } from './back-up';
import { copyDatabase, removeDatabase, syncFolder } from './copy';
import { stamp } from './folder';

async function requireUsable(backup: string): Promise<void> {
  if (!existsSync(backup)) throw new Error('there is no such file');
  const age = await peek(backup, schemaAge);
  if (age === 'empty') throw new Error('it is not a Barcode Store backup');
  if (age === 'newer') throw new Error('a newer version of Barcode Store wrote it');
}

/** A new epoch voids every till's cursor, so that each reloads its copy of the store. */
async function startNewEpoch(file: string): Promise<void> {
  const database = await openDatabase({ file });
  await database
    .write(({ db }) => db.updateTable('serverState').set({ epoch: randomUUID() }).execute())
    .finally(database.close);
}

/** It moves files without opening them, as the current database may be the damaged one. */
function setAside(file: string): string | undefined {
  const parts = ['', '-wal', '-shm'].map((suffix) => file + suffix).filter(existsSync);
  if (parts.length === 0) return undefined;
  const folder = path.join(path.dirname(file), `set-aside-${stamp(Date.now())}`);
  mkdirSync(folder, { mode: 0o700 });
  for (const part of parts) renameSync(part, path.join(folder, path.basename(part)));
  syncFolder(folder);
  return folder;
}

/** Puts a backup in the database's place, and returns the folder that now holds the former data. */
export async function restore(file: string, backup: string): Promise<string | undefined> {
  await requireUsable(backup);
  const release = lockBackups(file);
  const incoming = `${file}.incoming`;
  try {
    removeDatabase(incoming);
    await copyDatabase(backup, incoming, 'integrity_check');
    await startNewEpoch(incoming);
    // Closing folds the log into the file, unless the disk is full.
    if (existsSync(`${incoming}-wal`)) throw new Error('the copy could not be written in full');
    const former = setAside(file);
    renameSync(incoming, file);
    syncFolder(path.dirname(file));
    return former;
  } finally {
    removeDatabase(incoming);
    release();
  }
}
