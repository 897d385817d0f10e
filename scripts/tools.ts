import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export type Environment = Record<string, string>;
export interface Options extends Omit<SpawnOptions, 'env'> {
  /** Added to this process's own. */
  env?: Environment;
}

export const EXPO_ENV: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The script behind a package's command. Running it with Node needs no shell on any system. */
export function tool(packageName: string, command: string = packageName): string {
  const folder = path.resolve('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
  return path.join(folder, typeof bin === 'string' ? bin : bin[command]);
}

export function startNode(args: string[], { env, ...options }: Options = {}): ChildProcess {
  return spawn(process.execPath, args, { stdio: 'inherit', ...options, env: { ...process.env, ...env } });
}

export async function exitCodeOf(child: ChildProcess): Promise<number> {
  const [code] = await once(child, 'close');
  return code ?? 1;
}

export function runNode(args: string[], options?: Options): Promise<number> {
  return exitCodeOf(startNode(args, options));
}
