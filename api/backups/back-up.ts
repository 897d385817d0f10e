import { existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { takeLock } from '@/api/db/lock';
import { copyDatabase } from './copy';
import { backupName, listBackups, makeRoom, removeUnfinished, surplus } from './folder';

export function lockBackups(file: string): () => void {
  return takeLock(`${file}.backup-lock`, 'a backup or a restore is under way, so try again in a moment');
}

const sizeOf = (file: string): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;
const sizeWithLog = (file: string): number => sizeOf(file) + sizeOf(`${file}-wal`);

/** Adds a copy of the database to the folder, prunes the folder, and returns the copy's path. */
export async function backUp(file: string, folder: string, beforeUpgrade: boolean = false): Promise<string> {
  const release = lockBackups(file);
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    removeUnfinished(folder);
    makeRoom(folder, sizeWithLog(file), listBackups(folder));
    const target = path.join(folder, backupName(Date.now(), beforeUpgrade));
    await copyDatabase(file, target, 'quick_check');
    // After a clock is set back, the new copy can look like the oldest.
    for (const old of surplus(listBackups(folder))) if (old.file !== target) rmSync(old.file);
    return target;
  } finally {
    release();
  }
}

/** A copy under a name of the user's own, which nothing prunes. */
export async function backUpAs(file: string, target: string): Promise<string> {
  if (existsSync(target)) throw new Error(`${target} already exists`);
  const release = lockBackups(file);
  try {
    makeRoom(path.dirname(target), sizeWithLog(file), []);
    await copyDatabase(file, target, 'quick_check');
    return target;
  } finally {
    release();
  }
}
