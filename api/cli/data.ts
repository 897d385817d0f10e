import { accessSync, chmodSync, constants, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { backUp } from '@/api/backups/back-up';
import type { Database } from '@/api/db/database';
import { takeLock } from '@/api/db/lock';
import { openDatabase, type DatabaseLocation } from '@/api/db/open';
import { attempt } from './failure';
import type { Settings } from './settings';

const PRIVATE = 0o700;

export function nameOf(location: DatabaseLocation): string {
  return 'file' in location ? location.file : 'the PostgreSQL database';
}

export function prepareFolder(folder: string, role: string): Promise<void> {
  return attempt(`write to the ${role} folder ${folder}`, () => {
    mkdirSync(folder, { recursive: true, mode: PRIVATE });
    accessSync(folder, constants.W_OK);
  });
}

/** A folder that holds other things keeps its permissions. Our files in it are private either way. */
function makePrivateIfEmpty(folder: string): void {
  try {
    if (readdirSync(folder).length === 0) chmodSync(folder, PRIVATE);
  } catch {
    // Someone else owns it, as with a mounted volume.
  }
}

/** Keeps any other server or restore away from the file, until this process ends. */
export async function claimDataFile(file: string): Promise<void> {
  const folder = path.dirname(file);
  await prepareFolder(folder, 'data');
  makePrivateIfEmpty(folder);
  await attempt(`use the data folder ${folder}`, () =>
    takeLock(`${file}.lock`, 'a Barcode Store server is already running on it. Stop that one first'),
  );
}

export async function openToServe({ location, backupDir }: Settings): Promise<Database> {
  if ('file' in location) await claimDataFile(location.file);
  return attempt(`open ${nameOf(location)}`, () =>
    openDatabase(location, Date.now, async (age) => {
      if (age === 'empty' || 'url' in location) return;
      console.log('Backing up before the upgrade…');
      await attempt(`back up to ${backupDir}`, () => backUp(location.file, backupDir, true));
    }),
  );
}

/** For commands that work beside a running server, and so must neither create nor upgrade the database. */
export async function withDatabase<Result>(
  { location }: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await attempt(`open ${nameOf(location)}`, () =>
    openDatabase(location, Date.now, async (age) => {
      throw new Error(age === 'empty' ? 'it holds no shop yet' : 'start the server once, to upgrade it');
    }),
  );
  return work(database).finally(database.close);
}
