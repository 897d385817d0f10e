import { findBusiness } from '@/api/business/business';
import type { Database } from '@/api/db/database';
import { peek } from '@/api/db/open';
import type { Db } from '@/api/db/tables';
import { HOUR } from '@/domain/day';
import { listBackups } from './folder';

interface Schedule {
  database: Database;
  folder: string;
  backUp(): Promise<void>;
  onFailure(error: unknown): void;
}

async function revisionOf(db: Db): Promise<string> {
  const state = await db.selectFrom('serverState').select(['epoch', 'version']).executeTakeFirstOrThrow();
  return `${state.epoch}:${state.version}`;
}

/** Copies of an empty or unchanged database would only push useful ones out of the folder. */
async function hasNews({ database, folder }: Schedule): Promise<boolean> {
  if (!(await database.read(findBusiness))) return false;
  const [latest] = listBackups(folder);
  const saved = latest && (await peek(latest.file, revisionOf).catch(() => undefined));
  return saved !== (await database.read(revisionOf));
}

/** Counts the hour from the latest backup, so that a server that is often restarted still gets its turn. */
function untilDue(folder: string): number {
  const now = Date.now();
  const latest = listBackups(folder).find((backup) => backup.at <= now);
  return latest ? Math.max(0, latest.at + HOUR - now) : 0;
}

/** Backs up every hour until the returned function is called. */
export function scheduleBackups(schedule: Schedule): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function run(first: boolean): Promise<void> {
    let wait = HOUR;
    try {
      const early = first ? untilDue(schedule.folder) : 0;
      if (early > 0) wait = early;
      else if (await hasNews(schedule)) await schedule.backUp();
    } catch (error) {
      if (!stopped) schedule.onFailure(error);
    }
    if (!stopped) timer = setTimeout(() => void run(false), wait);
  }

  void run(true);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
