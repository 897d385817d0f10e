import { readdirSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR } from '@/domain/day';
import { testServer } from '@/tests/support/api';
import { scratchFolder } from '@/tests/support/program';
import { setUpShop } from '@/tests/support/shop';
import { backUp } from './back-up';
import { backupName, listBackups, makeRoom, surplus } from './folder';
import { scheduleBackups } from './schedule';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const START = Date.parse('2026-03-01T00:30:00Z');
const pruned = (backups) => backups.filter((backup) => !surplus(backups).includes(backup));

async function serverOnDisk() {
  const file = path.join(scratchFolder(), 'shop.db');
  return { ...(await testServer({ location: { file } })), file, folder: scratchFolder() };
}

function fillWith(folder, count, content = '') {
  for (let hour = 0; hour < count; hour++)
    writeFileSync(path.join(folder, backupName(START + hour * HOUR, false)), content);
}

test('two months of hourly backups leave the latest hours, seven days and four weeks', () => {
  let kept = [];
  for (let hour = 0; hour < 60 * 24; hour++)
    kept = pruned([{ at: START + hour * HOUR, beforeUpgrade: hour === 5 }, ...kept]);
  const hoursOld = kept.map((backup) => (kept[0].at - backup.at) / HOUR);
  expect(hoursOld).toEqual([0, 1, 2, 3, 4, 5, 24, 48, 72, 96, 120, 144, 168, 336, 504, 1434]);
});

test('any history keeps its newest six, and at most 17', () => {
  const history = fc.array(fc.record({ at: fc.nat(90 * 24), beforeUpgrade: fc.boolean() }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(history, (entries) => {
      const backups = entries.map((entry) => ({ ...entry, at: entry.at * HOUR })).sort((a, b) => b.at - a.at);
      expect(pruned(backups).slice(0, 6)).toEqual(backups.slice(0, 6));
      expect(pruned(backups).length).toBeLessThanOrEqual(17);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a backup prunes old and unfinished copies, and leaves the owner's own files", async () => {
  const { file, folder } = await serverOnDisk();
  fillWith(folder, 20);
  const unfinished = `${backupName(START - DAY, false)}.partial`;
  for (const name of [unfinished, `${unfinished}-journal`, 'year-end.db', 'notes.partial'])
    writeFileSync(path.join(folder, name), '');

  const copy = await backUp(file, folder);
  expect(listBackups(folder).map((backup) => backup.file)).toContain(copy);
  expect(listBackups(folder)).toHaveLength(6);
  expect(readdirSync(folder).sort().slice(6)).toEqual(['notes.partial', 'year-end.db']);
});

test('a backup that fails leaves no file and prunes nothing', async () => {
  const [file, folder] = [path.join(scratchFolder(), 'shop.db'), scratchFolder()];
  writeFileSync(file, 'not a database '.repeat(100));
  fillWith(folder, 20);
  await expect(backUp(file, folder)).rejects.toThrow('not a database');
  expect(readdirSync(folder)).toHaveLength(20);
});

test('on a nearly full disk the oldest copies make room, but never in vain and never the last two', () => {
  const folder = scratchFolder();
  fillWith(folder, 5, 'x'.repeat(1000));
  function makeRoomWhenShortOf(bytes) {
    statfsSync.mockReturnValueOnce({ bsize: 1, bavail: 100 * 2 ** 20 + 1000 - bytes });
    makeRoom(folder, 1000, listBackups(folder));
  }
  expect(() => makeRoomWhenShortOf(3001)).toThrow('needs 101 MB');
  expect(listBackups(folder)).toHaveLength(5);
  makeRoomWhenShortOf(1500);
  expect(listBackups(folder).map((backup) => (backup.at - START) / HOUR)).toEqual([4, 3, 2]);
});

test('backs up each hour in which the shop changed, and goes on after a failure', async () => {
  const server = await serverOnDisk();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const copy = vi.fn(() => backUp(server.file, server.folder));
  const onFailure = vi.fn();
  async function nextIsPlanned() {
    while (vi.getTimerCount() === 0) await new Promise(setImmediate);
  }
  async function backupsAnHourLater() {
    vi.advanceTimersByTime(HOUR);
    await nextIsPlanned();
    return listBackups(server.folder).length;
  }

  onTestFinished(scheduleBackups({ ...server, backUp: copy, onFailure }));
  await nextIsPlanned();
  expect(await backupsAnHourLater()).toBe(0);
  const shop = await setUpShop(server);
  expect(await backupsAnHourLater()).toBe(1);
  expect(await backupsAnHourLater()).toBe(1);

  await shop.addProduct();
  copy.mockRejectedValueOnce(new Error('The disk is unplugged'));
  expect(await backupsAnHourLater()).toBe(1);
  expect(onFailure).toHaveBeenCalledOnce();
  expect(await backupsAnHourLater()).toBe(2);
});
