import { open, type FileHandle } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Db } from './tables';

/** About 32 MB. A page that changes many times in that stretch is copied once. */
export const PAGES_PER_CHECKPOINT = 8000;
/** Few enough to copy between two sales. */
const LAST_PAGES = 300;
const MOST_ROUNDS = 4;

interface LogState {
  log: number;
  checkpointed: number;
}

export interface Checkpoints {
  /** Call after each commit. */
  consider(): void;
  /** Waits for a checkpoint that is under way, and lets no other start. */
  stop(): Promise<void>;
  /** Call once every connection is closed: closing a descriptor drops the process's locks on its file. */
  release(): Promise<void>;
}

interface Parts {
  file: string;
  writer: Db;
  /** A connection on another thread. */
  helper: Db;
  /** The pages in the log, read on the writer's connection. */
  logLength(): number;
}

async function checkpoint(db: Db, mode: 'passive' | 'noop'): Promise<LogState> {
  return (await sql<LogState>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db)).rows[0]!;
}

/**
 * Copies the log into the database file on another thread. SQLite's own checkpoint runs inside a commit, and
 * holds up every till for a tenth of a second. Commits are synced to the log as before.
 */
export function backgroundCheckpoints({ file, writer, helper, logLength }: Parts): Checkpoints {
  let handle: FileHandle | undefined;
  let running: Promise<void> | undefined;
  let triedAt = 0;
  let stopped = false;

  async function catchUp(): Promise<void> {
    const length = logLength();
    if (length < triedAt) triedAt = 0;
    if (length - triedAt < PAGES_PER_CHECKPOINT) return;
    triedAt = length;

    for (let round = 1; ; round++) {
      const copied = await checkpoint(helper, 'passive');
      // A long read needs the file as it is. The next stretch of log brings another try.
      if (copied.log < 0 || copied.checkpointed < copied.log) return;
      // SQLite syncs only when no commit came in meanwhile, which would leave it all to the writer.
      await (handle ??= await open(file, 'r+')).datasync();
      const { log, checkpointed } = await checkpoint(writer, 'noop');
      if (log - checkpointed <= LAST_PAGES || round === MOST_ROUNDS) break;
    }
    // The log starts again from its top only once it is copied whole, so the writer copies the last of it.
    await checkpoint(writer, 'passive');
  }

  return {
    consider() {
      if (running || stopped) return;
      // As with SQLite's own, a failure loses nothing: the pages stay in the log until the next try.
      running = catchUp()
        .catch(() => undefined)
        .finally(() => (running = undefined));
    },
    async stop() {
      stopped = true;
      await running;
    },
    release: async () => handle?.close(),
  };
}
