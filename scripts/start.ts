import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import build from './build';
import { SERVER_FILE } from './build-server';
import { exitCodeOf, startNode, type Options } from './tools';

const PARENT = process.ppid;
const WATCH_PARENT_MS = 200;

/** Builds what is stale, then starts `barcode-store` in the folder where npm was called. */
export async function launch(args: string[], options: Options = {}): Promise<ChildProcess> {
  await build();
  const server = startNode([path.resolve(SERVER_FILE), ...args], { cwd: process.env.INIT_CWD, ...options });
  // The terminal sends Ctrl+C to the server too. On Windows, passing it on would cut the shutdown short.
  process.on('SIGINT', () => process.platform === 'win32' || server.kill('SIGINT'));
  process.on('SIGTERM', () => server.kill());
  // npm passes a signal only to its shell, which may end without passing it on.
  setInterval(() => process.ppid === PARENT || server.kill(), WATCH_PARENT_MS).unref();
  return server;
}

export default async function start(args: string[], options?: Options): Promise<void> {
  process.exitCode = await exitCodeOf(await launch(args, options));
}
