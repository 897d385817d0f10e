import { CompiledQuery } from 'kysely';
import type { Instant } from '@/domain/day';
import type { Engine } from './engine';
import { statement } from './statement';
import type { Db } from './tables';

export type Clock = () => Instant;

/** The topic of a change that concerns every store. Any other topic is a store's id. */
export const EVERY_STORE = '*';

/** One write, which commits whole or not at all. */
export interface Tx {
  db: Db;
  now: Instant;
  /** Larger than that of every write committed before it. */
  version: number;
  /** Tells the store's tills, after the commit, to fetch what changed. */
  nudge(topic: string): void;
}

type Work<Result> = (db: Db) => Promise<Result>;

/** Inside any of these, use only the handle given and await nothing but queries: others are waiting. */
export interface Database {
  engine: Engine;
  /** Quick reads from one snapshot. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Reads that may take long, from one snapshot, without holding up sales. */
  readInBackground<Result>(work: Work<Result>): Promise<Result>;
  /** The same, for work that can be shared out among readers. */
  readInParallel: Engine['sharedSnapshot'];
  /** Reads of a day's size, from one snapshot. They hold up no sale, and wait for no long read. */
  readAside<Result>(work: Work<Result>): Promise<Result>;
  /** Resolves once the write is on disk. Writes take turns, so none needs a lock of its own. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  onChange(listener: (topic: string) => void): void;
  close(): Promise<void>;
}

interface Job {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const LARGEST_GROUP = 64;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');

// Updating this one row makes writers in other processes wait, so versions commit in order.
const claimVersions = statement((db, count: number) =>
  db
    .updateTable('serverState')
    .set((eb) => ({ version: eb('version', '+', count) }))
    .returning('version'),
);

export async function databaseOn(engine: Engine, clock: Clock): Promise<Database> {
  const waiting: Job[] = [];
  const listeners: ((topic: string) => void)[] = [];
  const tell = (topic: string): void => listeners.forEach((listener) => listener(topic));
  let writing: Promise<void> | undefined;

  /** Writes that arrive together share one commit, and so one disk sync. A refused one undoes only itself. */
  async function commitGroup(jobs: Job[]): Promise<void> {
    const topics = new Set<string>();
    const nudge = (topic: string): void => void topics.add(topic);
    const answers = await engine.db.transaction().execute(async (db) => {
      const [state] = await claimVersions(db, jobs.length);
      let version = state!.version - jobs.length;
      const pending: (() => void)[] = [];
      for (const job of jobs) {
        await db.executeQuery(SAVEPOINT);
        try {
          const result = await job.work({ db, now: clock(), version: ++version, nudge });
          pending.push(() => job.resolve(result));
        } catch (error) {
          await db.executeQuery(UNDO).catch(() => Promise.reject(error));
          pending.push(() => job.reject(error));
        }
        await db.executeQuery(RELEASE);
      }
      if (topics.size > 0) await engine.announce(db, [...topics]);
      return pending;
    });
    for (const answer of answers) answer();
    topics.forEach(tell);
  }

  async function writeAll(): Promise<void> {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      const jobs = waiting.splice(0, LARGEST_GROUP);
      await commitGroup(jobs).catch((error) => jobs.forEach((job) => job.reject(error)));
    }
    writing = undefined;
  }

  await engine.onAnnouncement(tell);
  return {
    engine,
    read: (work) => engine.snapshot(engine.db, work),
    readInBackground: (work) => engine.snapshot(engine.backgroundDb, work),
    readInParallel: engine.sharedSnapshot,
    readAside: (work) => engine.snapshot(engine.asideDb, work),
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        writing ??= writeAll();
      }),
    onChange: (listener) => void listeners.push(listener),
    async close() {
      await writing;
      await engine.close();
    },
  };
}
