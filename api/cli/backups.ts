import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { backUp, backUpAs } from '@/api/backups/back-up';
import { restore } from '@/api/backups/restore';
import { scheduleBackups } from '@/api/backups/schedule';
import type { Database } from '@/api/db/database';
import { claimDataFile } from './data';
import { attempt, causeOf } from './failure';
import { lowerPriority } from './priority';
import type { Settings } from './settings';

function embeddedFile({ location }: Settings): string {
  if ('file' in location) return location.file;
  throw new Error('DATABASE_URL is set: back up and restore PostgreSQL with pg_dump and pg_restore.');
}

export async function backupCommand(settings: Settings, target: string): Promise<void> {
  const file = embeddedFile(settings);
  if (!existsSync(file)) throw new Error(`There is no database to back up at ${file}.`);
  const copy = await attempt(`back up to ${target || settings.backupDir}`, () =>
    target ? backUpAs(file, path.resolve(target)) : backUp(file, settings.backupDir),
  );
  console.log(`Backed up to ${copy}`);
}

export async function restoreCommand(settings: Settings, backup: string): Promise<void> {
  const file = embeddedFile(settings);
  await claimDataFile(file);
  const former = await attempt(`restore ${backup}`, () => restore(file, path.resolve(backup)));
  console.log(`Restored ${backup}`);
  if (former) console.log(`The data that it replaced is in ${former}`);
}

/** Runs this program's own `backup` command, at a low priority, so that neither its work nor its faults reach a sale. */
async function backUpInChild(file: string, folder: string, signal: AbortSignal): Promise<void> {
  const args = [process.argv[1]!, 'backup', '--data-dir', path.dirname(file), '--backup-dir', folder];
  const child = spawn(process.execPath, [...process.execArgv, ...args], {
    signal,
    stdio: ['ignore', 'ignore', 'pipe'],
    windowsHide: true,
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]);
  if (child.pid) lowerPriority(child.pid);
  const [[code], complaint] = await ended;
  if (code !== 0) throw new Error(complaint.trim() || 'It was interrupted.');
}

/** Returns the function that stops them, along with any that is under way. */
export function startHourlyBackups(database: Database, file: string, folder: string): () => void {
  const stopping = new AbortController();
  const stopSchedule = scheduleBackups({
    database,
    folder,
    backUp: () => backUpInChild(file, folder, stopping.signal),
    onFailure: (error) => console.error(`The hourly backup failed. ${causeOf(error)}`),
  });
  return () => {
    stopSchedule();
    stopping.abort();
  };
}
