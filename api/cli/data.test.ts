import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { listBackups } from '@/api/backups/folder';
import { migrate, schemaAge } from '@/api/db/migrate';
import { openDatabase } from '@/api/db/open';
import { scratchFolder } from '@/tests/support/program';
import { openToServe, withDatabase } from './data';
import { readInvocation } from './settings';

vi.mock('@/api/db/migrate', { spy: true });
vi.mock('@/api/db/lock', () => ({ takeLock: () => () => {} }));

let settings;

beforeEach(async () => {
  settings = readInvocation(['--data-dir', scratchFolder()], {}).settings();
  await (await openDatabase(settings.location)).close();
  migrate.mockClear();
  schemaAge.mockResolvedValueOnce('older');
});

test('the server backs an older database up before it migrates', async () => {
  let backupsThen;
  migrate.mockImplementationOnce(async () => void (backupsThen = listBackups(settings.backupDir)));
  await (await openToServe(settings)).close();
  expect(backupsThen).toMatchObject([{ beforeUpgrade: true }]);
});

test('it does not migrate when that backup fails', async () => {
  writeFileSync(settings.backupDir, '');
  const backupDir = path.join(settings.backupDir, 'inside a file');
  await expect(openToServe({ ...settings, backupDir })).rejects.toThrow('Cannot back up');
  expect(migrate).not.toHaveBeenCalled();
});

test('other commands never migrate', async () => {
  await expect(withDatabase(settings, async () => {})).rejects.toThrow('start the server once');
  expect(migrate).not.toHaveBeenCalled();
});
