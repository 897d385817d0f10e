import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export interface Product {
  folder: string;
  /** The files and folders that it is made from. */
  sources: string[];
  make(folder: string): Promise<void>;
}

const STAMP = '.sources';

function filesIn(source: string): string[] {
  if (!existsSync(source) || /\.test\.tsx?$/.test(source)) return [];
  if (!statSync(source).isDirectory()) return [source];
  return readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));
}

/** By content, because a checkout or a copy changes every file's time. */
function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn).sort()) hash.update(`${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

/** Makes the product unless its sources are unchanged. A failed build leaves the previous one in place. */
export async function refresh({ folder, sources, make }: Product): Promise<void> {
  const wanted = fingerprint(sources);
  const stamp = path.join(folder, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  const draft = `${folder}.draft`;
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });
  await make(draft);
  writeFileSync(path.join(draft, STAMP), wanted);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
}
