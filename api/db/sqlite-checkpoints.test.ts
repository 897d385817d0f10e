import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openDatabase } from './open';
import { PAGES_PER_CHECKPOINT } from './sqlite-checkpoints';

const PAGES_A_WRITE = PAGES_PER_CHECKPOINT / 8;
let folder, file, database;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'checkpoints-'));
  file = path.join(folder, 'shop.db');
  database = await openDatabase({ file });
  await database.write(({ db }) => sql`create table ballast (bytes blob)`.execute(db));
});
afterEach(async () => {
  await database.close();
  rmSync(folder, { recursive: true });
});

async function write(times) {
  for (let count = 0; count < times; count++)
    await database.write(({ db }) =>
      sql`insert into ballast values (zeroblob(${PAGES_A_WRITE * 4096}))`.execute(db),
    );
}

const logState = async () =>
  (await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(database.engine.db))
    .rows[0];

async function expectLogToStartAgain() {
  await vi.waitFor(
    async () => {
      await database.write(async () => {});
      expect((await logState()).log).toBeLessThan(PAGES_A_WRITE);
    },
    { timeout: 20_000 },
  );
}

test('copies a long log into the file, and starts the log again', async () => {
  await write(8);
  await expectLogToStartAgain();

  const withoutLog = path.join(folder, 'copy.db');
  copyFileSync(file, withoutLog);
  const copy = new Sqlite(withoutLog);
  expect(copy.prepare('select count(*) from ballast').pluck().get()).toBe(8);
  copy.close();
}, 30_000);

test('leaves a long read its snapshot, and catches up after it', async () => {
  const reader = new Sqlite(file, { readonly: true });
  const count = reader.prepare('select count(*) from ballast').pluck();
  reader.exec('begin');
  expect(count.get()).toBe(0);
  await write(9);
  expect(count.get()).toBe(0);
  expect((await logState()).log).toBeGreaterThan(PAGES_PER_CHECKPOINT);
  reader.close();

  await vi.waitFor(
    async () => {
      await write(1);
      expect((await logState()).log).toBeLessThan(PAGES_PER_CHECKPOINT);
    },
    { timeout: 20_000 },
  );
}, 30_000);
