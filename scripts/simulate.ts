import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { exitCodeOf, startNode } from './tools';

const ALL_SEEDS = 10_000;
const SEEDS_PER_REPORT = 250;

type Counts = Record<'stored' | 'late' | 'refused', number>;

function readOptions(args: string[]): { first: number; count: number } {
  const { values } = parseArgs({ args, options: { seed: { type: 'string' }, count: { type: 'string' } } });
  const [first, count] = [Number(values.seed ?? 1), Number(values.count ?? (values.seed ? 1 : ALL_SEEDS))];
  if (![first, count].every((value) => Number.isInteger(value) && value > 0))
    throw new Error('--seed and --count take whole numbers from 1.');
  return { first, count };
}

/** Shares the outage simulation's seeds among one process per core, and stops at the first that fails. */
export default async function simulate(args: string[]): Promise<void> {
  const { first, count } = readOptions(args);
  const totals: Counts = { stored: 0, late: 0, refused: 0 };
  let [begun, done, failed] = [0, 0, false];

  function record(counts: Counts): void {
    for (const name of ['stored', 'late', 'refused'] as const) totals[name] += counts[name];
    if (++done % SEEDS_PER_REPORT !== 0 && done !== count) return;
    const { stored, late, refused } = totals;
    console.log(
      `${done} of ${count} seeds: ${stored} records stored once (${late} late), ${refused} under Needs attention`,
    );
  }

  async function work(): Promise<void> {
    const worker = startNode(['--require', 'tsx/cjs', 'tests/simulation/worker.ts'], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    worker.on('message', ({ ready, counts }: { ready?: true; counts?: Counts }) => {
      // tsx reports the files that it loads over the same channel.
      if (!ready) return;
      if (counts) record(counts);
      worker.send(begun < count && !failed ? first + begun++ : 'stop');
    });
    if (await exitCodeOf(worker)) failed = true;
  }

  await Promise.all(Array.from({ length: Math.min(count, availableParallelism()) }, work));
  if (done < count) throw new Error('The simulation failed.');
}
