import { existsSync, readdirSync, rmSync, statfsSync, statSync } from 'node:fs';
import path from 'node:path';
import { DAY, type Instant } from '@/domain/day';
import { UNFINISHED } from './copy';

export interface Backup {
  file: string;
  at: Instant;
  beforeUpgrade: boolean;
}

const NAME = /^barcode-store-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)(-before-upgrade)?\.db$/;
const KEPT = { latest: 6, days: 7, weeks: 4, upgrades: 2 };
/** Never given up to make room. */
const FEWEST_KEPT = 2;
const SPARE_BYTES = 100 * 2 ** 20;

/** A time in UTC that sorts, and that Windows allows in a file's name. */
export function stamp(at: Instant): string {
  return new Date(at).toISOString().replaceAll(':', '');
}

export function backupName(at: Instant, beforeUpgrade: boolean): string {
  return `barcode-store-${stamp(at)}${beforeUpgrade ? '-before-upgrade' : ''}.db`;
}

/** Newest first. Files with any other name are not ours, and are never touched. */
export function listBackups(folder: string): Backup[] {
  const backups = (existsSync(folder) ? readdirSync(folder) : []).flatMap((name) => {
    const match = NAME.exec(name);
    const at = match ? Date.parse(match.slice(1, 4).join(':')) : NaN;
    return Number.isNaN(at)
      ? []
      : [{ file: path.join(folder, name), at, beforeUpgrade: Boolean(match?.[4]) }];
  });
  return backups.sort((a, b) => b.at - a.at);
}

function lastOfEach(period: number, backups: Backup[]): Backup[] {
  const periodOf = (backup: Backup): number => Math.floor(backup.at / period);
  return backups.filter((backup, index) => index === 0 || periodOf(backups[index - 1]!) !== periodOf(backup));
}

/** Days and weeks without a backup do not count, so a shop that was closed for a month loses none. */
export function surplus(newestFirst: Backup[]): Backup[] {
  const kept = new Set([
    ...newestFirst.slice(0, KEPT.latest),
    ...lastOfEach(DAY, newestFirst).slice(0, KEPT.days),
    ...lastOfEach(7 * DAY, newestFirst).slice(0, KEPT.weeks),
    ...newestFirst.filter((backup) => backup.beforeUpgrade).slice(0, KEPT.upgrades),
  ]);
  return newestFirst.filter((backup) => !kept.has(backup));
}

export function removeUnfinished(folder: string): void {
  for (const name of readdirSync(folder)) {
    if (name.includes(UNFINISHED) && NAME.test(name.split(UNFINISHED)[0]!)) rmSync(path.join(folder, name));
  }
}

/** Leaves room for a copy and for selling to go on, at the cost of the oldest `expendable` backups if that is enough. */
export function makeRoom(folder: string, bytes: number, expendable: Backup[]): void {
  const { bavail, bsize } = statfsSync(folder);
  const needed = bytes + Math.max(SPARE_BYTES, bytes / 4);
  const candidates = expendable.slice(FEWEST_KEPT);
  const doomed: string[] = [];
  for (let free = bavail * bsize; free < needed; free += statSync(doomed.at(-1)!).size) {
    const oldest = candidates.pop();
    if (!oldest) throw new Error(`the disk needs ${Math.ceil(needed / 2 ** 20)} MB of free space`);
    doomed.push(oldest.file);
  }
  for (const file of doomed) rmSync(file);
}
