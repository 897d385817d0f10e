import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import build from './build';
import { provideBrowser } from './chromium';
import { jestCounts, NONE, playwrightCounts, type Counts } from './test-reports';
import { EXPO_ENV, runNode, tool, type Environment } from './tools';

type Part = (args: string[]) => Promise<Counts>;

const REPORT = path.resolve('.cache', `test-report-${process.pid}.json`);

/** A check is not a test, so it adds to the counts only by failing. */
async function check(args: string[], env?: Environment): Promise<Counts> {
  return { ...NONE, failed: (await runNode(args, { env })) === 0 ? 0 : 1 };
}

/** A runner that fails without blaming a test, as when a file does not load, counts as one failure. */
async function suite<Report>(
  args: string[],
  count: (report: Report) => Counts,
  env?: Environment,
): Promise<Counts> {
  mkdirSync(path.dirname(REPORT), { recursive: true });
  const { failed } = await check(args, env);
  if (!existsSync(REPORT)) return { ...NONE, failed };
  const counts = count(JSON.parse(readFileSync(REPORT, 'utf8')));
  rmSync(REPORT);
  return { ...counts, failed: Math.max(counts.failed, failed) };
}

const vitest: Part = (args) =>
  suite(
    [tool('vitest'), 'run', ...args, '--reporter=default', '--reporter=json', `--outputFile=${REPORT}`],
    jestCounts,
  );

const orEverything = (paths: string[]): string[] => (paths.length > 0 ? paths : ['.']);

/** What `npm test` runs, in order. */
export const USUAL_PARTS: Record<string, Part> = {
  format: (paths) => check([tool('prettier'), '--check', ...orEverything(paths)]),
  lint: (paths) => check([tool('eslint'), '--max-warnings=0', ...orEverything(paths)]),
  types: () => check([tool('typescript', 'tsc'), '--noEmit']),
  unit: vitest,
  phone: (args) => suite([tool('jest'), ...args, '--json', `--outputFile=${REPORT}`], jestCounts),
  async browser(args) {
    await provideBrowser();
    await build();
    const command = [tool('@playwright/test', 'playwright'), 'test', ...args, '--reporter=list,json'];
    return suite(command, playwrightCounts, { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT });
  },
};

/** These take minutes, and run only when named. */
export const SLOW_PARTS: Record<string, Part> = {
  bundles: () =>
    check(
      [tool('expo'), 'export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', 'dist/native'],
      EXPO_ENV,
    ),
  install: (args) => vitest([...args, '--mode=install']),
};
