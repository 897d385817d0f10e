import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { hash } from '@node-rs/argon2';
import { databaseFileIn } from '@/api/cli/settings';
import { DEMO_EMAILS, generateShop } from './demo/generate';
import start from './start';

/** Serves a generated shop from a throwaway folder, so that the real shop's data is never touched. */
export default async function demo(args: string[]): Promise<void> {
  mkdirSync('.cache', { recursive: true });
  const folder = mkdtempSync(path.resolve('.cache', 'demo-'));
  const password = randomBytes(5).toString('hex');
  try {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await generateShop({
      file: databaseFileIn(folder),
      passwordHash: await hash(password),
      now: Date.now(),
      timeZone,
    });
    console.log(`Demo shop. Sign in as ${DEMO_EMAILS.join(', ')} with the password ${password}`);
    await start(args, { env: { DATA_DIR: folder, DATABASE_URL: '', BACKUP_DIR: '' } });
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
